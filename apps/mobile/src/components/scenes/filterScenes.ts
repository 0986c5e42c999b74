import {
  getDisplayText,
  toAsciiDigits,
  toComparisonKey,
  type SceneEntry,
} from '@fanoos/screenplay';

function toSearchKey(text: string): string {
  return toComparisonKey(toAsciiDigits(text));
}

/** Returns the scene with the typed number first, then those whose number or heading matches. */
export function filterScenes(scenes: readonly SceneEntry[], query: string): readonly SceneEntry[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return scenes;
  const hasTypedNumber = (scene: SceneEntry): boolean => toSearchKey(scene.number) === queryKey;
  const matches = scenes.filter(({ number, heading }) =>
    toSearchKey(`${number} ${getDisplayText(heading)}`).includes(queryKey),
  );
  return [...matches.filter(hasTypedNumber), ...matches.filter(scene => !hasTypedNumber(scene))];
}
