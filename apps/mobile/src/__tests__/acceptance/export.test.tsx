import { EMPTY_PRODUCTION_DATA, parseLantern, WATERMARK } from '@fanoos/screenplay';
import {
  buildAction,
  buildDocument,
  buildHeading,
  buildScene,
} from '@fanoos/screenplay/test-utils';
import { fireEvent, screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../services/billing';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { createTestServices } from '../../test-utils/createTestServices';
import { tapText, typeKeys } from '../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openScriptRow,
  openTool,
  press,
  renderApp,
  renderEditor,
  restartApp,
} from '../../test-utils/renderApp';

const BUY = 'Buy for $29.99';

const TWO_PAGE_SCRIPT = buildDocument([buildHeading(), buildAction({ startsNewPage: true })], {
  title: 'Ёлка',
});

const ANNOTATED_SCRIPT = {
  document: buildDocument([buildHeading({ id: 'heading' })], {}, [
    buildScene({ headingElementId: 'heading', notes: 'Private thought' }),
  ]),
  productionData: {
    ...EMPTY_PRODUCTION_DATA,
    shootDays: [{ date: '2027-01-08', dayNumber: 1, editorNotes: '' }],
  },
};

async function renderExport(script = TWO_PAGE_SCRIPT, services = createTestServices()) {
  const app = await renderEditor(script, { services });
  await openTool('Export');
  return app;
}

/** Returns, for each page of the last print job, whether it has a watermark. */
function listWatermarks(services) {
  const pages = services.printing.jobs.at(-1).html.split('<section class="page">').slice(1);
  return pages.map(page => page.includes('class="watermark"'));
}

function readPrivateContent([file]) {
  const { document, productionData } = parseLantern(file.content.text);
  return { notes: document.scenes[0].notes, shootDayCount: productionData.shootDays.length };
}

describe('exporting for free', () => {
  it('puts a watermark on every page of a PDF', async () => {
    const { services } = await renderExport();

    await press('PDF');

    expect(listWatermarks(services)).toEqual([true, true]);
    expect(services.sharing.sharedFiles).toMatchObject([{ name: 'Ёлка.pdf' }]);
  });

  it('opens the Pro screen for Fountain', async () => {
    await renderExport();

    await press('Fountain');

    expect(screen.getByRole('heading', { name: 'Fanoos Pro' })).toBeOnTheScreen();
  });

  it('exports nothing when the Pro screen is closed', async () => {
    const { services } = await renderExport();
    await press('Fountain');

    await press('Close');
    await advanceTime();

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('exports edits that storage has refused to save', async () => {
    const { services } = await renderEditor(TWO_PAGE_SCRIPT);
    services.writeFaults.isFull = true;
    await tapText('He runs.');
    await typeKeys(' Far.');

    await openTool('Export');
    await press('Final Draft');

    expect(services.sharing.sharedFiles[0].content.text).toContain('<Text>He runs. Far.</Text>');
  });

  it('lists what a format leaves out before it shares the file', async () => {
    const { services } = await renderExport(ANNOTATED_SCRIPT);

    await press('Final Draft');
    expect(screen.getByText('• Scene notes (1)')).toBeOnTheScreen();
    await press('Continue');

    expect(services.sharing.sharedFiles).toMatchObject([{ name: 'Test.fdx' }]);
  });

  it('previews every page', async () => {
    await renderExport();

    await press('Preview all pages');

    const lastSheet = screen.getByLabelText('Sheet 2 of 2');
    expect(lastSheet).toHaveTextContent('2.He runs.');
    expect(lastSheet.findAllByProps({ d: WATERMARK.path })).not.toHaveLength(0);
  });

  it('fits a previewed page into one half of a foldable', async () => {
    const services = createTestServices();
    services.posture.setValue({ kind: 'book', hingeStart: 332, hingeEnd: 340 });
    await renderEditor(TWO_PAGE_SCRIPT, { services, size: { width: 672, height: 840 } });

    await openTool('Preview');

    const [page] = screen.getByLabelText('Sheet 1 of 2').findAllByProps({ paper: 'letter' });
    expect(page.props.width).toBe(300);
  });
});

describe('an editable copy', () => {
  it('is saved with notes and production data', async () => {
    const { services } = await renderExport(ANNOTATED_SCRIPT);

    await press('Save .lantern');

    expect(readPrivateContent(services.sharing.savedFiles)).toEqual({
      notes: 'Private thought',
      shootDayCount: 1,
    });
  });

  it.each([
    [[], { notes: '', shootDayCount: 0 }],
    [['Working notes'], { notes: 'Private thought', shootDayCount: 0 }],
    [['Production data'], { notes: '', shootDayCount: 1 }],
  ])('is shared with only what is switched on: %j', async (switchNames, expected) => {
    const { services } = await renderExport(ANNOTATED_SCRIPT);
    await press('Share nearby');
    for (const name of switchNames) await press(name, 'switch');

    await press('Share');

    expect(readPrivateContent(services.sharing.sharedFiles)).toEqual(expected);
  });

  it('reports a closed directory picker as cancelled', async () => {
    const { services } = await renderExport();
    services.sharing.cancelsDirectoryPicker = true;

    await press('Save .lantern');

    expect(screen.getByText('Export cancelled')).toBeOnTheScreen();
  });

  it('reports a directory that refuses the file', async () => {
    const { services } = await renderExport();
    jest.spyOn(services.sharing, 'saveToDirectory').mockRejectedValue(new Error('read-only'));

    await press('Save .lantern');

    expect(screen.getByText(/folder is full or can’t be written to/)).toBeOnTheScreen();
  });
});

describe('an interrupted export', () => {
  it('shares nothing after Cancel', async () => {
    const { services } = await renderExport();
    const slowPrint = new Promise(resolve => setTimeout(() => resolve('file:///late.pdf'), 500));
    jest.spyOn(services.printing, 'printPdf').mockReturnValue(slowPrint);
    await press('PDF');

    await press('Cancel');
    await advanceTime(500);

    expect(services.sharing.sharedFiles).toEqual([]);
  });

  it('can be retried after printing fails', async () => {
    const { services } = await renderExport();
    jest.spyOn(services.printing, 'printPdf').mockRejectedValueOnce(new Error('out of memory'));
    await press('PDF');

    await press('Retry');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('Pro', () => {
  it('carries on with the Fountain export after a purchase', async () => {
    const { services } = await renderExport();
    await press('Fountain');

    await press(BUY);
    await advanceTime();

    expect(services.sharing.sharedFiles).toMatchObject([{ name: 'Ёлка.fountain' }]);
  });

  it('prints no watermark after a restore', async () => {
    const { services, store } = await renderExport();
    services.billing.isOwned = true;
    await press('Clean PDF');

    await press('Restore purchase');
    await advanceTime();

    expect(listWatermarks(services)).toEqual([false, false]);
    expect(store.getState().pro.entitlement.source).toBe('restore');
  });

  it('prints no watermark after a purchase and a restart with no connection', async () => {
    const { services } = await renderExport();
    await press('Fountain');
    await press(BUY);
    services.billing.fault = 'unavailable';

    await restartApp(services);
    await openScriptRow('Ёлка');
    await openTool('Export');
    await press('PDF');

    expect(listWatermarks(services)).toEqual([false, false]);
  });

  it.each([
    ['declined', BUY, 'The store declined the purchase.'],
    ['cancelled', BUY, 'Purchase cancelled. You weren’t charged.'],
    ['none', 'Restore purchase', 'This store account has no Pro purchase.'],
  ])('changes nothing and shows a toast on a refusal (%s, %s)', async (fault, control, message) => {
    const { services, store } = await renderExport();
    services.billing.fault = fault;
    await press('Fountain');

    await press(control);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(store.getState().pro.entitlement).toBeNull();
  });

  it('shows that it is owned after a purchase from Settings', async () => {
    await renderApp();
    await press('Settings');
    await press('Fanoos Pro');

    await press(BUY);

    expect(screen.getByText(/Pro is yours for good/)).toBeOnTheScreen();
  });

  it('offers no purchase in a build without a store', async () => {
    await renderExport(TWO_PAGE_SCRIPT, { ...createTestServices(), billing: unavailableBilling });

    await press('Fountain');

    expect(screen.getByText(/store isn’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy/ })).toBeNull();
  });
});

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
