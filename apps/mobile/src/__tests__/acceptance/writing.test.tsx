import { buildDocument, buildHeading } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import { createTextFile } from '../../../dev/services/FakeFilePicker';
import { getFocusedInputProps, typeKeys } from '../../test-utils/fakeKeyboard';
import {
  advanceTime,
  fillField,
  openScriptRow,
  press,
  renderApp,
  restartApp,
} from '../../test-utils/renderApp';

const RIGHT_TO_LEFT = {
  textAlign: 'right',
  writingDirection: 'rtl',
  fontFamily: 'NotoNaskhArabic_400Regular',
};
const LEFT_TO_RIGHT = {
  textAlign: 'left',
  writingDirection: 'ltr',
  fontFamily: 'CourierPrime_400Regular',
};

async function createScript({ language = 'English', isBilingual = false } = {}) {
  const app = await renderApp();
  await press('New script');
  await fillField('Title', 'Test');
  await press(language, 'radio');
  if (isBilingual) await press('Bilingual', 'switch');
  await press('Start writing');
  await advanceTime();
  return app;
}

describe('a new English script', () => {
  it('opens with the keyboard up on a begun heading', async () => {
    await createScript();

    expect(getFocusedInputProps()).toMatchObject({ 'aria-label': 'Heading text', value: 'INT. ' });
  });

  it('shows a hint until the heading is finished', async () => {
    await createScript();
    expect(screen.getByText(/^Name the location/)).toBeOnTheScreen();

    await typeKeys('BAR\n');

    expect(screen.queryByText(/^Name the location/)).toBeNull();
  });

  it('is in the Library with its heading after the app is killed', async () => {
    const { services } = await createScript();
    await typeKeys('KITCHEN - NIGHT');
    await advanceTime(1_000);

    await restartApp(services);

    expect(screen.getByText('INT. KITCHEN - NIGHT')).toBeOnTheScreen();
    await openScriptRow('Test');
    expect(screen.getByLabelText('Heading text')).toHaveDisplayValue('INT. KITCHEN - NIGHT');
  });
});

describe('a new Arabic script', () => {
  it('builds its heading from the Arabic terms', async () => {
    await createScript({ language: 'العربية' });

    await typeKeys('المطبخ');
    await press('ليل');

    expect(screen.getByLabelText('Heading text')).toHaveDisplayValue('داخلي - المطبخ - ليل');
  });

  it('aligns dialogue to the right', async () => {
    await createScript({ language: 'العربية' });

    await typeKeys('المطبخ\n');
    await press('Character', 'radio');
    await typeKeys('ليلى\nلا تفتح الباب.');

    expect(screen.getByDisplayValue('لا تفتح الباب.')).toHaveStyle(RIGHT_TO_LEFT);
  });

  it('offers the Arabic transitions', async () => {
    await createScript({ language: 'العربية' });

    await typeKeys('المطبخ\n');
    await press('Transition', 'radio');

    expect(screen.getByRole('button', { name: 'قطع إلى:' })).toBeOnTheScreen();
  });
});

describe('a new bilingual script', () => {
  beforeEach(async () => {
    await createScript({ isBilingual: true });
    await typeKeys('MARKET\n');
    await press('Character', 'radio');
    await typeKeys('سلمى\n');
  });

  it('opens right-to-left dialogue after a cue', () => {
    expect(screen.getByLabelText('Dialogue text')).toHaveStyle(RIGHT_TO_LEFT);
  });

  it('keeps dialogue that starts with Latin letters on the right', async () => {
    await typeKeys('OK يلا');

    expect(screen.getByDisplayValue('OK يلا')).toHaveStyle(RIGHT_TO_LEFT);
  });

  it('opens left-to-right action after the dialogue', async () => {
    await typeKeys('يلا\n');

    expect(screen.getByLabelText('Action text')).toHaveStyle(LEFT_TO_RIGHT);
  });

  it('switches the language of the current element only', async () => {
    await press('Line language: العربية');

    expect(screen.getByLabelText('Dialogue text')).toHaveStyle(LEFT_TO_RIGHT);
    expect(screen.getByLabelText('Character text')).toHaveStyle(RIGHT_TO_LEFT);
  });
});

describe('importing a corrupt Final Draft file', () => {
  async function importCorruptFile() {
    const { services } = await renderApp({ scripts: [buildDocument([buildHeading()])] });
    const valuesBeforeImport = new Map(services.storage.values);
    services.filePicker.nextFile = createTextFile('Draft.fdx', '<FinalDraft><Content><Paragraph');
    await press('Import a file');
    return { services, valuesBeforeImport };
  }

  it('shows the error with its cause', async () => {
    await importCorruptFile();

    expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
    expect(screen.getByText('The file is damaged or cut short at line 1.')).toBeOnTheScreen();
  });

  it('leaves the Library unchanged', async () => {
    const { services, valuesBeforeImport } = await importCorruptFile();

    await press('Close');

    expect(screen.getAllByRole('button', { name: /^Options for/ })).toHaveLength(1);
    expect(services.storage.values).toEqual(valuesBeforeImport);
  });
});
