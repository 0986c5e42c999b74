import type { ScriptElement } from '../document/element';
import { parseHeading } from '../languages/heading';
import type { SettingTerm, TimeTerm } from '../languages/terms';
import { listCharacters, listLocations, type NameEntry } from './nameIndex';

type Lighting = 'day' | 'night' | 'unspecified';

/** Null marks the terms that continue the previous scene's lighting. */
const LIGHTING_BY_TIME: Record<TimeTerm, Lighting | null> = {
  dawn: 'day',
  morning: 'day',
  day: 'day',
  dusk: 'night',
  evening: 'night',
  night: 'night',
  continuous: null,
  later: null,
};

const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

interface ScriptStatistics {
  sceneCount: number;
  wordCount: number;
  /** Each count is a number of speeches. */
  characters: NameEntry[];
  /** Each count is a number of scenes. */
  locations: NameEntry[];
  sceneCountsBySetting: Record<SettingTerm | 'unspecified', number>;
  sceneCountsByLighting: Record<Lighting, number>;
}

/** Omitted scenes are not counted. */
export function computeStatistics(elements: readonly ScriptElement[]): ScriptStatistics {
  const statistics: ScriptStatistics = {
    sceneCount: 0,
    wordCount: 0,
    characters: listCharacters(elements),
    locations: listLocations(elements),
    sceneCountsBySetting: { interior: 0, exterior: 0, interiorExterior: 0, unspecified: 0 },
    sceneCountsByLighting: { day: 0, night: 0, unspecified: 0 },
  };
  let lighting: Lighting = 'unspecified';
  for (const element of elements) {
    if (element.isOmitted) continue;
    statistics.wordCount += element.text.match(WORD_PATTERN)?.length ?? 0;
    if (element.type !== 'heading') continue;
    const { setting, timeOfDay } = parseHeading(element.text);
    lighting = timeOfDay ? (LIGHTING_BY_TIME[timeOfDay] ?? lighting) : 'unspecified';
    statistics.sceneCount += 1;
    statistics.sceneCountsBySetting[setting ?? 'unspecified'] += 1;
    statistics.sceneCountsByLighting[lighting] += 1;
  }
  return statistics;
}
