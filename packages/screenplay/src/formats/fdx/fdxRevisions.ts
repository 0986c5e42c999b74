import {
  REVISION_COLORS,
  revisionSchema,
  type Revision,
  type RevisionColor,
  type Script,
} from '../../document/script';
import type { ImportOptions } from '../importResult';
import { findChild, listChildren, parseNumber, type XmlElement } from './xmlReader';
import { writeElement } from './xmlWriter';

/** Final Draft's page colours, with 16 bits a channel. */
const PAGE_COLORS: Record<RevisionColor, string> = {
  white: '#FFFFFFFFFFFF',
  blue: '#C6C6EDEDFEFE',
  pink: '#FDFDCCCCD4D4',
  yellow: '#FDFDFFFFABAB',
  green: '#D1D1FEFED0D0',
  goldenrod: '#FAFACDCD3939',
  buff: '#FCFCEDED9D9D',
  salmon: '#F8F8AEAE8E8E',
  cherry: '#FBFBA4A4B4B4',
};

/** A revision set has no date field, so the date ends its name. */
const TRAILING_DATE_PATTERN = / (\d{4}-\d\d-\d\d)$/;

interface RevisionSets {
  /** By the set's `ID` attribute. */
  revisionsBySetId: Map<number, Revision>;
  currentRevision: string | null;
}

function readColor(name: string, pageColor: string | undefined, setIndex: number): RevisionColor {
  const words = name.toLowerCase().split(/\W+/);
  const paperColor = REVISION_COLORS.find(color => PAGE_COLORS[color] === pageColor);
  const namedColor = REVISION_COLORS.find(color => words.includes(color));
  // Older files give every set white paper and carry the colour in the name alone.
  const color = paperColor === 'white' ? (namedColor ?? paperColor) : (paperColor ?? namedColor);
  return color ?? REVISION_COLORS[(setIndex + 1) % REVISION_COLORS.length] ?? 'white';
}

/**
 * Reads the sets that are marked, dated or being recorded. The others are the unused template
 * sets that Final Draft writes into every file.
 */
export function readRevisionSets(
  root: XmlElement,
  markedSetIds: ReadonlySet<number>,
  options: ImportOptions,
): RevisionSets {
  const container = findChild(root, 'Revisions');
  const activeSetId = parseNumber(container?.attributes.ActiveSet);
  const isRecording = container?.attributes.RevisionMode === 'Yes';
  const sets: RevisionSets = { revisionsBySetId: new Map(), currentRevision: null };

  listChildren(container, 'Revision').forEach(({ attributes }, setIndex) => {
    const setId = parseNumber(attributes.ID);
    if (setId === undefined) return;
    const fullName = (attributes.Name ?? '').normalize('NFC');
    const date = revisionSchema.shape.date.safeParse(
      TRAILING_DATE_PATTERN.exec(fullName)?.[1],
    ).data;
    const isMarked = markedSetIds.has(setId);
    // A dated set that is not being recorded was ended in Fanoos.
    const isCurrent = setId === activeSetId && (isRecording || (isMarked && !date));
    if (!isMarked && !isCurrent && !date) return;

    const name = date ? fullName.replace(TRAILING_DATE_PATTERN, '') : fullName;
    const color = readColor(name, attributes.PageColor, setIndex);
    const revision: Revision = {
      id: options.createId(),
      color,
      label: name.toLowerCase() === color ? '' : name,
      date: date ?? options.importedAt.toISOString().slice(0, 10),
    };
    sets.revisionsBySetId.set(setId, revision);
    if (isCurrent) sets.currentRevision = revision.id;
  });
  return sets;
}

/** Returns the `ID` under which `revisionId` is exported, or undefined if there is none. */
export function getRevisionSetId(script: Script, revisionId: string | null): number | undefined {
  const index = script.revisions.findIndex(revision => revision.id === revisionId);
  return index === -1 ? undefined : index + 1;
}

export function writeRevisionSets(script: Script): string[] {
  if (script.revisions.length === 0) return [];
  const currentSetId = getRevisionSetId(script, script.currentRevision);
  return writeElement(
    'Revisions',
    {
      ActiveSet: currentSetId ?? script.revisions.length,
      Location: '7.75',
      RevisionMode: currentSetId ? 'Yes' : 'No',
      RevisionsShown: 'Active',
    },
    script.revisions.flatMap(({ color, label, date }, index) =>
      writeElement('Revision', {
        Color: '#000000000000',
        FullRevision: 'No',
        ID: index + 1,
        Mark: '*',
        Name: `${label || color.charAt(0).toUpperCase() + color.slice(1)} ${date}`,
        PageColor: PAGE_COLORS[color],
        Style: '',
      }),
    ),
  );
}
