import { shallowEqual } from 'react-redux';

/** A selector equality function for lists of flat objects that are rebuilt on each call. */
export function areListsEqual<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => shallowEqual(item, second[index]))
  );
}
