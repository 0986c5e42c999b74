import type { ScriptElement } from '../document/element';
import type { SceneEntry } from '../document/scenes';
import { listCharacters, listLocations, type NameEntry } from '../editing/nameIndex';
import { findMatches } from '../editing/search';
import { toComparisonKey } from '../languages/comparisonKey';
import {
  BREAKDOWN_CATEGORIES,
  type BreakdownCategory,
  type BreakdownItem,
  type ProductionData,
} from './productionData';
import { upsertRecord } from './records';

export type BreakdownSuggestion = Pick<BreakdownItem, 'category' | 'label' | 'elementId'>;

interface BreakdownHighlight {
  category: BreakdownCategory;
  start: number;
  end: number;
}

/** One need, such as a prop, with each of its tags and the numbers of the scenes that have it. */
export interface BreakdownEntry {
  label: string;
  items: BreakdownItem[];
  sceneNumbers: string[];
}

export interface BreakdownGroup {
  category: BreakdownCategory;
  entries: BreakdownEntry[];
}

export function saveBreakdownItem(data: ProductionData, item: BreakdownItem): ProductionData {
  return { ...data, breakdownItems: upsertRecord(data.breakdownItems, item) };
}

export function deleteBreakdownItems(
  data: ProductionData,
  itemIds: readonly string[],
): ProductionData {
  return {
    ...data,
    breakdownItems: data.breakdownItems.filter(item => !itemIds.includes(item.id)),
  };
}

/** Groups the items of `scenes` by category and label, in script order, without empty groups. */
export function groupBreakdown(
  data: Pick<ProductionData, 'breakdownItems'>,
  scenes: readonly SceneEntry[],
): BreakdownGroup[] {
  const scenesById = new Map(scenes.map(scene => [scene.id, scene]));
  const sceneItems = data.breakdownItems
    .flatMap(item => {
      const scene = scenesById.get(item.sceneId);
      return scene ? [{ item, scene }] : [];
    })
    .sort((first, second) => first.scene.startIndex - second.scene.startIndex);

  const groups = BREAKDOWN_CATEGORIES.map(category => {
    const entries = new Map<string, BreakdownEntry>();
    for (const { item, scene } of sceneItems) {
      if (item.category !== category) continue;
      const key = toComparisonKey(item.label);
      const entry = entries.get(key) ?? { label: item.label, items: [], sceneNumbers: [] };
      entry.items.push(item);
      if (entry.sceneNumbers.at(-1) !== scene.number) entry.sceneNumbers.push(scene.number);
      entries.set(key, entry);
    }
    return { category, entries: [...entries.values()] };
  });
  return groups.filter(group => group.entries.length > 0);
}

/** Offers the scene's speakers as cast and its heading's location, unless they are tagged. */
export function suggestBreakdownItems(
  data: Pick<ProductionData, 'breakdownItems'>,
  sceneElements: readonly ScriptElement[],
): BreakdownSuggestion[] {
  const sceneItems = data.breakdownItems.filter(item => item.sceneId === sceneElements[0]?.id);

  function suggestNames(category: BreakdownCategory, names: NameEntry[]): BreakdownSuggestion[] {
    const taggedKeys = sceneItems
      .filter(item => item.category === category)
      .map(item => toComparisonKey(item.label));
    return names
      .filter(({ key }) => !taggedKeys.includes(key))
      .map(({ name, firstElementId }) => ({ category, label: name, elementId: firstElementId }));
  }

  return [
    ...suggestNames('cast', listCharacters(sceneElements)),
    ...suggestNames('location', listLocations(sceneElements)),
  ];
}

/**
 * Finds the tagged words of `element` by their labels, so that a highlight survives edits around
 * it. The ranges are sorted and do not overlap.
 */
export function findBreakdownHighlights(
  items: readonly BreakdownItem[],
  element: ScriptElement,
): BreakdownHighlight[] {
  const highlights: BreakdownHighlight[] = [];
  for (const { elementId, category, label } of items) {
    if (elementId !== element.id) continue;
    const wholeWords = findMatches([element], label, { matchesWholeWord: true });
    // An Arabic label can sit behind an attached prefix, where it is not a whole word.
    const matches = wholeWords.length > 0 ? wholeWords : findMatches([element], label);
    for (const { start, end } of matches) {
      const overlaps = highlights.some(other => start < other.end && other.start < end);
      if (!overlaps) highlights.push({ category, start, end });
    }
  }
  return highlights.sort((first, second) => first.start - second.start);
}
