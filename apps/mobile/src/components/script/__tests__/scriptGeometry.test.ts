import { computeElementBox, computeScriptGeometry, getPageWidth } from '../scriptGeometry';

const englishPage = computeScriptGeometry(1180, 1, 'ltr');
const arabicPage = computeScriptGeometry(1180, 1, 'rtl');

it('reflows to the full width of a phone', () => {
  expect(computeScriptGeometry(390, 1, 'ltr')).toMatchObject({ isPage: false, textWidth: 322 });
});

it('draws a page of the printed line length on a tablet', () => {
  expect(englishPage).toMatchObject({ isPage: true, textWidth: 552 });
});

it('mirrors the dialogue column in an Arabic script', () => {
  const english = computeElementBox({ type: 'dialogue', lang: 'en' }, englishPage);
  const arabic = computeElementBox({ type: 'dialogue', lang: 'ar' }, arabicPage);

  expect(getPageWidth(arabicPage) - arabic.marginLeft - arabic.width).toBe(english.marginLeft);
});

it('keeps one dialogue column in a bilingual script', () => {
  const english = computeElementBox({ type: 'dialogue', lang: 'en' }, englishPage);

  expect(computeElementBox({ type: 'dialogue', lang: 'ar' }, englishPage)).toEqual(english);
});
