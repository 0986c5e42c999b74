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
export function createScript({ id, title, language, bilingual, createdAt }: ScriptFields): Script {
  const timestamp = createdAt.toISOString();
  return {
    id,
    title,
    language,
    bilingual,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastPosition: null,
    currentRevision: null,
    revisions: [],
    titlePage: { title: '', credit: '', author: '', draftDate: '', contact: '' },
    pageLayout: {
      paper: language === 'en' ? 'letter' : 'a4',
      topMargin: DEFAULT_VERTICAL_MARGIN,
      bottomMargin: DEFAULT_VERTICAL_MARGIN,
      showsSceneNumbers: true,
      paragraphStyles: {},
    },
    sceneNumbersLocked: false,
    frameRate: DEFAULT_FRAME_RATE,
  };
}
