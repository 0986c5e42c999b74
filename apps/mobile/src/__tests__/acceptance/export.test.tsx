import { EMPTY_PRODUCTION_DATA, parseLantern, WATERMARK } from '@fanoos/screenplay';
import { buildDocument, buildHeading, buildScene } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../test-utils/createTestServices';
import { listWatermarks, renderExport, TWO_PAGE_SCRIPT } from '../../test-utils/exportSteps';
import { tapText, typeKeys } from '../../test-utils/fakeKeyboard';
import { advanceTime, openTool, press, renderEditor } from '../../test-utils/renderApp';

const ANNOTATED_SCRIPT = {
  document: buildDocument([buildHeading({ id: 'heading' })], {}, [
    buildScene({ headingElementId: 'heading', notes: 'Private thought' }),
  ]),
  productionData: {
    ...EMPTY_PRODUCTION_DATA,
    shootDays: [{ date: '2027-01-08', dayNumber: 1, editorNotes: '' }],
  },
};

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
