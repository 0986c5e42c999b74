import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { EMPTY_PRODUCTION_DATA } from '../../production/productionData';
import { buildAction, buildDocument, buildImportOptions, buildScene } from '../../test-utils';
import { importScriptFile } from '../importScriptFile';
import { parseLantern, serializeLantern } from '../lantern';

const VERSION_1_BYTES = readFileSync(new URL('__fixtures__/version-1.lantern', import.meta.url));
const VERSION_1_TEXT = VERSION_1_BYTES.toString();

describe('.lantern files', () => {
  it('opens a version 1 file', () => {
    const { document, productionData } = parseLantern(VERSION_1_TEXT);

    expect(document.elements.at(-1)).toMatchObject({ text: 'OK يلا', lang: 'ar' });
    expect(document.scenes).toMatchObject([
      { lockedNumber: '12A', notes: 'Wait for the call to prayer.' },
    ]);
    expect(productionData.takes).toMatchObject([{ clipName: 'A001C001' }]);
  });

  it('writes back everything that a version 1 file holds', () => {
    expect(JSON.parse(serializeLantern(parseLantern(VERSION_1_TEXT)))).toEqual(
      JSON.parse(VERSION_1_TEXT),
    );
  });

  it('returns any text and notes exactly', () => {
    const textArbitrary = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(fc.array(textArbitrary, { minLength: 1 }), textArbitrary, (texts, notes) => {
        const elements = texts.map(text => buildAction({ text }));
        const document = buildDocument(elements, {}, [
          buildScene({ headingElementId: 'deleted', notes }),
        ]);
        const bundle = { document, productionData: EMPTY_PRODUCTION_DATA };

        expect(parseLantern(serializeLantern(bundle))).toEqual(bundle);
      }),
      { seed: 1 },
    );
  });

  it('leaves out notes and photo references on request, but not scene numbers', () => {
    const options = { includesNotes: false, includesProductionData: true };

    const { document } = parseLantern(serializeLantern(parseLantern(VERSION_1_TEXT), options));

    expect(document.scenes).toEqual([
      buildScene({ headingElementId: 'heading-1', lockedNumber: '12A' }),
    ]);
  });

  it('leaves out production data on request', () => {
    const options = { includesNotes: true, includesProductionData: false };

    const { productionData } = parseLantern(
      serializeLantern(parseLantern(VERSION_1_TEXT), options),
    );

    expect(productionData).toEqual(EMPTY_PRODUCTION_DATA);
  });

  it('imports under a new script id', () => {
    const options = { ...buildImportOptions('Radio.lantern'), createId: () => 'new-id' };

    expect(importScriptFile(VERSION_1_BYTES, options)).toMatchObject({
      document: { script: { id: 'new-id' } },
      sourceScriptId: '5b0c1f0e-6a51-4d0b-9d55-0c1b7e1f4a01',
    });
  });

  it('refuses a photo id that is not a UUID', () => {
    const text = VERSION_1_TEXT.replace('9d1c7a52-3e0f-4b8e-8a47-2f6f5c0d7b02', '../photo');

    expect(() => parseLantern(text)).toThrow('scenes.0.photoIds.0');
  });
});
