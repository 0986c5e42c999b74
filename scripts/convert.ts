/** Runs the app's importers and exporters from a shell. */
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import {
  assertImportSize,
  buildScriptPrintDocument,
  exportFdx,
  exportFountain,
  importScriptFile,
  SCRIPT_FILE_EXTENSIONS,
  serializeLantern,
  type ExportLoss,
  type ImportedFile,
} from '@fanoos/screenplay';

import { createPdfPrinter, type PdfPrinter } from './pdfPrinter';

const FORMATS = [...SCRIPT_FILE_EXTENSIONS, 'pdf'] as const;
const USAGE = `Usage: npm run convert -- --format ${FORMATS.join('|')} --output-directory DIRECTORY [--watermark] FILE...`;
const USAGE_EXIT_CODE = 2;

interface ConvertOptions {
  format: (typeof FORMATS)[number];
  outputDirectory: string;
  hasWatermark: boolean;
  inputPaths: string[];
}

/** npm runs scripts from the project root and passes the caller's directory as `INIT_CWD`. */
function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

function parseOptions(): ConvertOptions {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      'output-directory': { type: 'string' },
      watermark: { type: 'boolean', default: false },
    },
  });
  const format = FORMATS.find(candidate => candidate === values.format);
  if (!format) throw new Error(`--format must be one of ${FORMATS.join(', ')}`);
  if (!values['output-directory']) throw new Error('--output-directory is required');
  if (positionals.length === 0) throw new Error('at least one FILE is required');
  return {
    format,
    outputDirectory: resolveArgumentPath(values['output-directory']),
    hasWatermark: values.watermark,
    inputPaths: positionals.map(resolveArgumentPath),
  };
}

async function importFile(inputPath: string): Promise<ImportedFile> {
  assertImportSize((await stat(inputPath)).size);
  return importScriptFile(await readFile(inputPath), {
    fileName: path.basename(inputPath),
    createId: randomUUID,
    importedAt: new Date(),
  });
}

async function exportFile(
  file: ImportedFile,
  options: ConvertOptions,
  printer: PdfPrinter,
): Promise<{ content: string | Uint8Array; losses: ExportLoss[] }> {
  switch (options.format) {
    case 'fdx':
      return exportFdx(file.document);
    case 'fountain':
      return exportFountain(file.document);
    case 'lantern':
      return { content: serializeLantern(file), losses: [] };
    case 'pdf':
      return {
        content: await printer.printPdf(buildScriptPrintDocument(file.document), options),
        losses: [],
      };
  }
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function convertFiles(options: ConvertOptions): Promise<void> {
  const printer = createPdfPrinter();
  const protectedPaths = new Set(options.inputPaths);
  for (const inputPath of options.inputPaths) {
    const outputName = `${path.parse(inputPath).name}.${options.format}`;
    const outputPath = path.join(options.outputDirectory, outputName);
    try {
      if (protectedPaths.has(outputPath)) {
        throw new Error(`output ${outputPath} would overwrite an input or an earlier output`);
      }
      const file = await importFile(inputPath);
      const { content, losses } = await exportFile(file, options, printer);
      await mkdir(options.outputDirectory, { recursive: true });
      await writeFile(outputPath, content);
      protectedPaths.add(outputPath);
      console.log(outputPath);
      for (const { code, count } of [...file.warnings, ...losses]) {
        console.warn(`${inputPath}: not kept: ${code} (${count})`);
      }
    } catch (error) {
      console.error(`${inputPath}: ${getErrorMessage(error)}`);
      process.exitCode = 1;
    }
  }
  await printer.close();
}

try {
  void convertFiles(parseOptions());
} catch (error) {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = USAGE_EXIT_CODE;
}
