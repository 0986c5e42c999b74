import type { ElementChange } from '@fanoos/screenplay';

/** Lists the removed heading at `changeIndex` and the lines removed with it; otherwise nothing. */
export function listRemovedSceneChanges(
  changes: readonly ElementChange[],
  changeIndex: number,
): ElementChange[] {
  const heading = changes[changeIndex];
  if (heading?.kind !== 'removed' || heading.element.type !== 'heading') return [];

  const followingChanges = changes.slice(changeIndex + 1);
  const endIndex = followingChanges.findIndex(
    ({ kind, newIndex, element }) =>
      kind !== 'removed' || newIndex !== heading.newIndex || element.type === 'heading',
  );
  return [heading, ...(endIndex === -1 ? followingChanges : followingChanges.slice(0, endIndex))];
}
