import { EMPTY_PRODUCTION_DATA } from '../production/productionData';
import { parseFdx } from './fdx/parseFdx';
import { splitFileName } from './fileNames';
import { parseFountain } from './fountain/parseFountain';
import { ImportError } from './importError';
import { assertElementLimits, assertImportSize, truncateTitle } from './importLimits';
import type { ImportOptions, ImportResult } from './importResult';
import { parseLantern, type ScriptBundle } from './lantern';

/** Node, browsers and Expo all provide this global; the package's `lib` has no type for it. */
declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: boolean },
) => { decode: (bytes: Uint8Array) => string };

export const SCRIPT_FILE_EXTENSIONS = ['fdx', 'fountain', 'lantern'] as const;

export interface ImportedFile extends ImportResult, ScriptBundle {
  /** The script id inside a .lantern file, under which this device may hold its photos. */
  sourceScriptId: string | null;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('invalidEncoding', 'file encoding is not UTF-8');
  }
}

/** Android hands some files over under a bare id, with no extension. */
function inferFormat(text: string): (typeof SCRIPT_FILE_EXTENSIONS)[number] {
  const firstCharacter = text.trimStart().charAt(0);
  if (firstCharacter === '<') return 'fdx';
  return firstCharacter === '{' ? 'lantern' : 'fountain';
}

function importLantern(text: string, options: ImportOptions): ImportedFile {
  const { document, productionData } = parseLantern(text);
  assertElementLimits(document.elements);
  const { id: sourceScriptId, title } = document.script;
  const script = { ...document.script, id: options.createId(), title: truncateTitle(title) };
  return {
    document: { ...document, script },
    productionData,
    warnings: [],
    hasSequentialSceneNumbers: false,
    sourceScriptId,
  };
}

/** Reads a file as a new script, in the format that its extension names. Throws `ImportError`. */
export function importScriptFile(bytes: Uint8Array, options: ImportOptions): ImportedFile {
  const { extension } = splitFileName(options.fileName);
  const namedFormat = SCRIPT_FILE_EXTENSIONS.find(candidate => candidate === extension);
  if (!namedFormat && extension !== '') {
    throw new ImportError(
      'unsupportedFormat',
      `extension "${extension}" is not one of ${SCRIPT_FILE_EXTENSIONS.join(', ')}`,
    );
  }
  assertImportSize(bytes.length);
  const text = decodeUtf8(bytes);
  if (text.includes('\0'))
    throw new ImportError('invalidEncoding', 'file has NUL bytes, so its encoding is not UTF-8');
  if (text.trim() === '') throw new ImportError('emptyFile', 'file is empty');
  const format = namedFormat ?? inferFormat(text);
  if (format === 'lantern') return importLantern(text, options);
  const result = format === 'fdx' ? parseFdx(text, options) : parseFountain(text, options);
  return { ...result, productionData: EMPTY_PRODUCTION_DATA, sourceScriptId: null };
}
