import type { Language } from '../languages/language';
import type { Script } from './script';

const DEFAULT_VERTICAL_MARGIN = 72;
const DEFAULT_FRAME_RATE = 30;

interface ScriptFields {
  id: string;
  title: string;
  language: Language;
  bilingual: boolean;
  createdAt: Date;
}

/** Returns a script record with default settings and an empty title page. */
export function createScript({ createdAt, ...fields }: ScriptFields): Script {
  return {
    ...fields,
    createdAt: createdAt.toISOString(),
    updatedAt: createdAt.toISOString(),
    lastPosition: null,
    currentRevision: null,
    revisions: [],
    titlePage: { title: '', credit: '', author: '', draftDate: '', contact: '' },
    pageLayout: {
      paper: fields.language === 'en' ? 'letter' : 'a4',
      topMargin: DEFAULT_VERTICAL_MARGIN,
      bottomMargin: DEFAULT_VERTICAL_MARGIN,
      showsSceneNumbers: true,
      paragraphStyles: {},
    },
    sceneNumbersLocked: false,
    frameRate: DEFAULT_FRAME_RATE,
  };
}
