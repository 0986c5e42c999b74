import { COVERAGE_COLORS } from '@fanoos/design-tokens';
import {
  createShot,
  findMatches,
  formatTimecode,
  getNextCoverageColor,
  listScenes,
  lockSceneNumbers,
  sliceElementIds,
  sliceWholeSpeechIds,
  suggestBreakdownItems,
  toLocalIsoDate,
  type BreakdownCategory,
  type ProductionData,
  type SceneEntry,
  type ScriptBundle,
  type ScriptDocument,
  type ScriptElement,
  type Shot,
  type Take,
} from '@fanoos/screenplay';

const FRAME_RATE = 24;
const FIRST_TAKE_FRAME = 21 * 60 * 60 * FRAME_RATE;
const FRAMES_BETWEEN_TAKES = 3_773;
/** For the first scenes of the script, in order. */
const SETUP_COUNTS = [3, 12, 2];
const LENSES = ['24 mm', '50 mm', '85 mm', '35 mm'];
const TAKES = [
  { status: 'falsestart', frameCount: 156 },
  { status: 'good', frameCount: 1_668 },
  { status: 'nogood', frameCount: 1_539 },
] as const;

const ENGLISH_TEXTS = {
  descriptions: ['Wide master', 'Close on Leila, slow push in', 'Over her shoulder', 'Handheld'],
  comments: ['Boat horn', 'Clean. Slower on the last line.', 'Soft focus at the end'],
  editorNotes: 'Wild track of the rain is on S006. We still owe the insert of the key.',
};

const ARABIC_TEXTS: typeof ENGLISH_TEXTS = {
  descriptions: ['لقطة عامة', 'قريبة على ليلى مع اقتراب بطيء', 'من فوق كتفها', 'كاميرا محمولة'],
  comments: ['صفير قطار', 'نظيفة. أبطأ في الجملة الأخيرة.', 'الصورة غير واضحة في النهاية'],
  editorNotes: 'صوت المحطة مسجّل على S006. ما زالت لقطة الفانوس القريبة متبقية.',
};

/** Each is tagged where the script has it. */
const TAGS: [BreakdownCategory, string[]][] = [
  ['prop', ['coins', 'suitcase', 'brass key', 'thermos', 'صندوق صغير', 'فانوس أحمر', 'إبريق شاي']],
  ['wardrobe', ['red coat', 'scarf']],
  ['vehicle', ['small ferry', 'gravel barge', 'القطار الأخير']],
  ['sfx', ['Rain', 'Fog', 'الغبار']],
];

interface SampleContext {
  /** Filled in place. */
  data: ProductionData;
  texts: typeof ENGLISH_TEXTS;
  now: Date;
  createId: () => string;
}

function addTakes(shot: Shot, { data, texts, now, createId }: SampleContext): void {
  TAKES.forEach(({ status, frameCount }, index) => {
    const inFrame = FIRST_TAKE_FRAME + data.takes.length * FRAMES_BETWEEN_TAKES;
    const take: Take = {
      id: createId(),
      shotId: shot.id,
      number: index + 1,
      tcIn: formatTimecode(inFrame, FRAME_RATE),
      tcOut: formatTimecode(inFrame + frameCount, FRAME_RATE),
      crossesMidnight: false,
      status,
      comment: texts.comments[index] ?? '',
      cameraRoll: 'A004',
      soundRoll: 'S006',
      clipName: `A004C${String(data.takes.length + 1).padStart(3, '0')}`,
      shootDate: shot.shootDate,
      createdAt: now.toISOString(),
    };
    data.takes.push(take);
    if (status === 'good') shot.preferredTakeId = take.id;
  });
}

/** The first setup is the master. Each later one starts further down, with one speech off camera. */
function addSetup(
  scene: SceneEntry,
  elements: ScriptElement[],
  setupIndex: number,
  context: SampleContext,
): void {
  const { data, texts, now, createId } = context;
  const shot = {
    ...createShot(data, scene, { id: createId(), shootDate: toLocalIsoDate(now) }),
    camera: 'A',
    lens: LENSES[setupIndex % LENSES.length] ?? '',
    description: texts.descriptions[setupIndex % texts.descriptions.length] ?? '',
  };
  const cueIndexes = elements.flatMap(({ type }, index) => (type === 'character' ? index : []));
  const cueIndex = cueIndexes[(setupIndex - 1) % cueIndexes.length];
  const firstIndex = Math.min(setupIndex % 5, cueIndex ?? 0);
  data.shots.push(shot);
  data.coverageLines.push({
    id: createId(),
    sceneId: scene.id,
    shotId: shot.id,
    color: getNextCoverageColor(data, scene.id, COVERAGE_COLORS),
    elementIds: sliceElementIds(elements, firstIndex, elements.length - 1 - (setupIndex % 2)),
    offCameraElementIds: cueIndex ? sliceWholeSpeechIds(elements, cueIndex, cueIndex) : [],
  });
  addTakes(shot, context);
}

function addBreakdown(sceneId: string, elements: ScriptElement[], context: SampleContext): void {
  const tags = TAGS.flatMap(([category, labels]) =>
    labels.flatMap(label => {
      const [match] = findMatches(elements, label, { matchesWholeWord: true });
      return match ? { category, label, elementId: match.elementId } : [];
    }),
  );
  for (const item of [...suggestBreakdownItems(context.data, elements), ...tags]) {
    context.data.breakdownItems.push({ ...item, id: context.createId(), sceneId });
  }
}

/** Lines and breaks down a sample script, and logs a night's takes on the date of `now`. */
export function buildSampleShootDay(
  document: ScriptDocument,
  now: Date,
  createId: () => string,
): ScriptBundle {
  const texts = document.script.language === 'ar' ? ARABIC_TEXTS : ENGLISH_TEXTS;
  const shootDays = [{ date: toLocalIsoDate(now), dayNumber: 6, editorNotes: texts.editorNotes }];
  const data = { shootDays, shots: [], takes: [], coverageLines: [], breakdownItems: [] };
  const context: SampleContext = { data, texts, now, createId };

  listScenes(document).forEach((scene, sceneIndex) => {
    const elements = document.elements.slice(scene.startIndex, scene.endIndex);
    addBreakdown(scene.id, elements, context);
    for (let setupIndex = 0; setupIndex < (SETUP_COUNTS[sceneIndex] ?? 0); setupIndex += 1) {
      addSetup(scene, elements, setupIndex, context);
    }
  });
  return {
    document: lockSceneNumbers({
      ...document,
      script: { ...document.script, frameRate: FRAME_RATE },
    }),
    productionData: data,
  };
}
