import { fireEvent, screen } from '@testing-library/react-native';

import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { renderExport, TWO_PAGE_SCRIPT } from '../../test-utils/exportSteps';
import { fillField, openTool, press, renderEditor } from '../../test-utils/renderApp';

describe('title page and paper', () => {
  it('prints the edited title page on the chosen paper', async () => {
    const { services } = await renderExport();
    await press('Title page and paper');
    await fillField('Author', 'Вера Соколова');
    await press('A4', 'radio');
    await press('Back');

    await press('PDF');

    expect(services.printing.jobs).toEqual([
      { width: 595, height: 842, html: expect.stringContaining('Вера Соколова') },
    ]);
  });

  describe('a date in Arabic text', () => {
    async function enterDraftDate(text) {
      const { store } = await renderEditor(TWO_PAGE_SCRIPT);
      await openTool('Title page and paper');
      await fillField('Draft date', text);
      return store;
    }

    it('reads left to right once the field loses the focus', async () => {
      await enterDraftDate('مسودة 2027-01-08');
      expect(screen.getByLabelText('Draft date')).toHaveDisplayValue('مسودة 2027-01-08');

      fireEvent(screen.getByLabelText('Draft date'), 'blur');

      expect(screen.getByLabelText('Draft date')).toHaveDisplayValue(
        'مسودة \u20662027-01-08\u2069',
      );
    });

    it('is stored without isolates', async () => {
      const store = await enterDraftDate('مسودة \u20662027-01-09\u2069');

      expect(selectScript(store.getState()).titlePage.draftDate).toBe('مسودة 2027-01-09');
    });
  });

  it('changes the language and bilingual setting of the script', async () => {
    const { store } = await renderEditor(TWO_PAGE_SCRIPT);
    await openTool('Title page and paper');

    await press('العربية', 'radio');
    await press('Bilingual', 'switch');

    expect(selectScript(store.getState())).toMatchObject({ language: 'ar', bilingual: true });
  });
});
