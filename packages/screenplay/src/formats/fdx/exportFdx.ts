import { getDisplayText, splitStyledRuns } from '../../document/display';
import { EMPHASIS_STYLES, type ScriptElement } from '../../document/element';
import type { ParagraphStyle } from '../../document/pageLayout';
import { listScenes } from '../../document/scenes';
import type { Script } from '../../document/script';
import type { ScriptDocument } from '../../document/scriptDocument';
import { paginateScript } from '../../pagination/paginateScript';
import { getStyleName, resolveParagraphStyle } from '../../pagination/paragraphStyles';
import { formatEighths, type SceneExtent } from '../../pagination/sceneExtents';
import { findDualDialogue } from '../../pagination/speeches';
import { omitZeroCounts } from '../codeCounts';
import { countLanternOnlyContent, type ExportResult } from '../exportResult';
import { formatParagraphStyle, listFontStyles, writeLayout } from './fdxLayout';
import { getRevisionSetId, writeRevisionSets } from './fdxRevisions';
import { writeTitlePage } from './fdxTitlePage';
import { EMPHASIS_NAMES } from './readParagraph';
import { hasInvalidXmlCharacters, writeElement, writeTextRun } from './xmlWriter';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="no" ?>';

interface ExportContext {
  script: Script;
  sceneNumbers: Map<string, string>;
  sceneExtents: Map<string, SceneExtent>;
}

function writeRuns(element: ScriptElement, style: ParagraphStyle, script: Script): string[] {
  const RevisionID = getRevisionSetId(script, element.revisionMark);
  const runs = splitStyledRuns(getDisplayText(element, style.isUppercase), element.emphasisRanges);
  if (runs.length === 0) return [writeTextRun('', { RevisionID })];
  return runs.map(run => {
    const emphasisNames = EMPHASIS_STYLES.filter(name => run[name]).map(
      name => EMPHASIS_NAMES[name],
    );
    if (emphasisNames.length === 0) return writeTextRun(run.text, { RevisionID });
    // A run's Style replaces its type's, so it repeats the type's bold and capitals.
    const Style = [...new Set([...emphasisNames, ...listFontStyles(style)])].join('+');
    return writeTextRun(run.text, { RevisionID, Style });
  });
}

function writeParagraph(element: ScriptElement, context: ExportContext): string[] {
  const style = resolveParagraphStyle(context.script.pageLayout.paragraphStyles, element);
  const extent = context.sceneExtents.get(element.id);
  const sceneProperties = extent
    ? writeElement('SceneProperties', {
        Length: formatEighths(extent.eighths),
        Page: extent.pageNumber,
        Title: '',
      })
    : [];
  return writeElement(
    'Paragraph',
    {
      ...((element.styleOverrides ?? element.alignment) && formatParagraphStyle(style)),
      Number: context.sceneNumbers.get(element.id),
      StartsNewPage: element.startsNewPage ? 'Yes' : undefined,
      Type: getStyleName(element),
    },
    [...sceneProperties, ...writeRuns(element, style, context.script)],
  );
}

function writeContent(document: ScriptDocument): string[] {
  const { script, elements } = document;
  const hasSceneNumbers = script.pageLayout.showsSceneNumbers || script.sceneNumbersLocked;
  const numberedScenes = hasSceneNumbers ? listScenes(document) : [];
  const context: ExportContext = {
    script,
    sceneNumbers: new Map(numberedScenes.map(scene => [scene.id, scene.number])),
    sceneExtents: paginateScript(document).sceneExtents,
  };
  const paragraphs: string[][] = [];
  let index = 0;
  while (index < elements.length) {
    const dualDialogue = findDualDialogue(elements, index);
    const endIndex = dualDialogue?.endIndex ?? index + 1;
    const lines = elements
      .slice(index, endIndex)
      .flatMap(element => writeParagraph(element, context));
    paragraphs.push(
      dualDialogue ? writeElement('Paragraph', {}, writeElement('DualDialogue', {}, lines)) : lines,
    );
    index = endIndex;
  }
  return writeElement('Content', {}, paragraphs.flat());
}

export function exportFdx(document: ScriptDocument): ExportResult {
  const lines = writeElement('FinalDraft', { DocumentType: 'Script', Template: 'No', Version: 4 }, [
    ...writeContent(document),
    ...writeLayout(document),
    ...writeTitlePage(document.script.titlePage),
    ...writeRevisionSets(document.script),
  ]);
  const adjustedElements = document.elements.filter(({ text }) => hasInvalidXmlCharacters(text));
  return {
    content: `${XML_DECLARATION}\n${lines.join('\n')}\n`,
    losses: omitZeroCounts([
      ...countLanternOnlyContent(document),
      { code: 'adjustedText', count: adjustedElements.length },
    ]),
  };
}
