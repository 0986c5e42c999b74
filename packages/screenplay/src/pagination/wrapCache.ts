import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import type { StyleSheet, WrappedElement } from './wrapElement';

export interface WrapCache extends StyleSheet {
  /** By element index. */
  wrappedElements: (WrappedElement | undefined)[];
}

/** One script is open at a time, so only the cache of the latest pagination is kept. */
let latestCache: WrapCache | undefined;

/** Moves each entry to the index that its element has in `elements`, and drops the others. */
function alignEntries(
  entries: WrapCache['wrappedElements'],
  elements: readonly ScriptElement[],
): WrapCache['wrappedElements'] {
  const movedEntries = new Map<ScriptElement, WrappedElement>();
  entries.forEach((entry, index) => {
    if (entry && entry.element !== elements[index]) movedEntries.set(entry.element, entry);
  });
  return elements.map((element, index) =>
    entries[index]?.element === element ? entries[index] : movedEntries.get(element),
  );
}

/** Returns a cache that holds the elements which `document` shares with the one before it. */
export function prepareWrapCache({ script, elements }: ScriptDocument): WrapCache {
  const { paragraphStyles } = script.pageLayout;
  if (latestCache?.paragraphStyles === paragraphStyles) {
    latestCache.wrappedElements = alignEntries(latestCache.wrappedElements, elements);
  } else {
    latestCache = {
      paragraphStyles,
      typeFormats: new Map(),
      wrappedElements: new Array(elements.length),
    };
  }
  return latestCache;
}
