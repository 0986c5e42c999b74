import { LANGUAGES, layoutPrintPages, REVISION_COLORS } from '@fanoos/screenplay';
import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';

import { resources } from '../resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenStrings(child, `${path}/${key}`));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{\w+/g))].sort();
}

function getRevisionHeader(language, color) {
  const revisions = [{ id: color, color, label: '', date: '2027-01-08' }];
  const document = buildDocument([buildAction()], { language, revisions, currentRevision: color });
  return layoutPrintPages(document)[0][0].runs[0].text;
}

const englishStrings = new Map(flattenStrings(resources.en));

describe.each(LANGUAGES)('the %s strings', language => {
  const strings = new Map(flattenStrings(resources[language]));

  it('have every English key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap(key =>
      pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('use the placeholders of the English strings', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      // A form for zero, one or two may spell its number out.
      const impliedCount = /_(zero|one|two)$/.test(key) ? '{{count}}' : '';
      const expected = listPlaceholders(englishText + impliedCount);
      return listPlaceholders(text + impliedCount).join() !== expected.join();
    });

    expect(mismatches).toEqual([]);
  });

  it('name each revision colour as the page header does', () => {
    const mismatches = REVISION_COLORS.filter(color => {
      const name = resources[language].common.revisionColors[color];
      return !getRevisionHeader(language, color).toLowerCase().includes(name.toLowerCase());
    });

    expect(mismatches).toEqual([]);
  });

  it('are not blank', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
