import { expect, it } from 'vitest';

import { createIdSequence } from '../../test-utils';
import { createDocument } from '../createDocument';

const fields = { title: 'Test', createdAt: new Date(0), createId: createIdSequence() };

it('begins scene 1 with the localized interior term and the caret after it', () => {
  const { script, elements } = createDocument({ ...fields, language: 'ar', bilingual: false });

  expect(elements).toMatchObject([{ type: 'heading', text: 'داخلي - ', lang: 'ar' }]);
  expect(script.lastPosition).toEqual({ elementId: elements[0]!.id, offset: 8 });
});

it('begins a bilingual script with an English heading', () => {
  const { elements } = createDocument({ ...fields, language: 'ar', bilingual: true });

  expect(elements).toMatchObject([{ text: 'INT. ', lang: 'en' }]);
});

it('puts the title and the localized credit on the title page', () => {
  const { script } = createDocument({ ...fields, language: 'fr', bilingual: false });

  expect(script.titlePage).toMatchObject({ title: 'Test', credit: 'Écrit par' });
});
