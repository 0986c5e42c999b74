import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_IMPORT_BYTES } from '../../document/limits';
import { scriptDocumentSchema } from '../../document/scriptDocument';
import { layoutPrintPages } from '../../print';
import { EMPTY_PRODUCTION_DATA } from '../../production/productionData';
import { buildImportOptions, createIdSequence, generateScript } from '../../test-utils';
import {
  exportFdx,
  exportFountain,
  getExportFileName,
  ImportError,
  importScriptFile,
  serializeLantern,
} from '..';

function importFile(fileName: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return importScriptFile(bytes, { ...buildImportOptions(fileName), createId: createIdSequence() });
}

const document = generateScript({ pageCount: 1, language: 'fr' });
const CONTENTS = {
  fdx: exportFdx(document).content,
  fountain: `Title: Été\n\n${exportFountain(document).content}`,
  lantern: serializeLantern({ document, productionData: EMPTY_PRODUCTION_DATA }),
};

describe.each(['fdx', 'fountain'] as const)('a .%s file as people save it', extension => {
  const content = CONTENTS[extension];
  const expected = importFile(`Été.${extension}`, content);

  it.each([
    ['CRLF line endings', content.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${content}`],
    ['decomposed accents', content.normalize('NFD')],
    ['a trailing space', content.replaceAll('\n', ' \n')],
    ['two trailing spaces', content.replaceAll('\n', '  \n')],
    ['leading blank lines', `\n\n${content}`],
  ])('reads the same with %s', (_, variant) => {
    expect(importFile(`Été.${extension}`, variant)).toEqual(expected);
  });

  it('reads the same with an uppercase extension', () => {
    expect(importFile(`Été.${extension.toUpperCase()}`, content)).toEqual(expected);
  });
});

describe.each(Object.entries(CONTENTS))('a .%s file with no extension', (extension, content) => {
  it('is recognised by its content', () => {
    expect(importFile('1042', content)).toEqual(importFile(`1042.${extension}`, content));
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['unsupportedFormat', 'Draft.pdf', '%PDF'],
    ['fileTooLarge', 'Draft.fdx', new Uint8Array(MAX_IMPORT_BYTES + 1)],
    ['invalidEncoding', 'Draft.fountain', Buffer.from('Été', 'latin1')],
    ['invalidEncoding', 'Draft.fdx', Buffer.from('<FinalDraft/>', 'utf16le')],
    ['emptyFile', 'Draft.fountain', ' \n'],
    ['malformedXml', 'Draft.fdx', '<FinalDraft><Content>'],
    ['notFinalDraft', 'Draft.fdx', '<html/>'],
    ['malformedLantern', 'Draft.lantern', '{"version":1}'],
    ['newerVersion', 'Draft.lantern', '{"version":2}'],
    ['tooManyElements', 'Draft.fountain', 'a\n\n'.repeat(50_001)],
    ['elementTooLong', 'Draft.fountain', 'a'.repeat(20_001)],
  ])('is refused as %s (%s)', (code, fileName, content) => {
    expect(() => importFile(fileName, content)).toThrow(expect.objectContaining({ code }));
  });

  it('names the line at which an FDX file is cut short', () => {
    expect(() => importFile('Draft.fdx', '<FinalDraft>\n<Content>\n<Paragraph>')).toThrow(
      'invalid XML at line 3: unexpected end of file',
    );
  });
});

describe.each(Object.entries(CONTENTS))('a damaged .%s file', (extension, content) => {
  const bytes = Buffer.from(content);
  const offsetArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  const truncatedArbitrary = offsetArbitrary.map(length => bytes.subarray(0, length));
  const mutatedArbitrary = fc
    .tuple(offsetArbitrary, fc.nat(255))
    .map(([offset, byte]) => bytes.with(offset, byte));

  it('gives a printable script or an import error', () => {
    fc.assert(
      fc.property(fc.oneof(truncatedArbitrary, mutatedArbitrary), damagedBytes => {
        try {
          layoutPrintPages(
            scriptDocumentSchema.parse(importFile(`Draft.${extension}`, damagedBytes).document),
          );
        } catch (error) {
          expect(error).toBeInstanceOf(ImportError);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('getExportFileName', () => {
  it.each([
    ['Ёлка', 'Ёлка.pdf'],
    ['آخر قطار', 'آخر قطار.pdf'],
    ['../Who: me?', 'Who me.pdf'],
    ['???', 'Fanoos.pdf'],
    ['क'.repeat(120), `${'क'.repeat(60)}.pdf`],
  ])('names a script called %s', (title, expected) => {
    expect(getExportFileName(title, 'pdf')).toBe(expected);
  });
});
