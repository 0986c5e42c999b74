import type { Snapshot, SnapshotElement } from '@fanoos/api-types';

export const ACTION_TEXT = 'Rain needles the water.';

const DEFAULT_ELEMENTS: Partial<SnapshotElement>[] = [
  { type: 'heading', text: 'ext. dock - night' },
  { text: ACTION_TEXT },
  { text: 'Leila counts coins.' },
];

/** Elements are English action with the ids `element-1`, `element-2`... unless overridden. */
export function buildSnapshot(
  elements = DEFAULT_ELEMENTS,
  script: Partial<Snapshot['script']> = {},
): Snapshot {
  return {
    script: {
      title: 'The Last Ferry',
      language: 'en',
      bilingual: false,
      pageLayout: {
        paper: 'letter',
        topMargin: 72,
        bottomMargin: 72,
        showsSceneNumbers: true,
        paragraphStyles: {},
      },
      ...script,
    },
    elements: elements.map((element, index) => ({
      id: `element-${index + 1}`,
      type: 'action',
      text: '',
      lang: 'en',
      ...element,
    })),
    scenes:
      elements[0]?.type === 'heading'
        ? [{ headingElementId: 'element-1', number: '12A', photoIds: [] }]
        : [],
  };
}
