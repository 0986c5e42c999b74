import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';
import { act, screen } from '@testing-library/react-native';

import { createTextFile } from '../../dev/services/FakeFilePicker';
import { createTestServices } from '../test-utils/createTestServices';
import { advanceTime, renderApp, renderEditor } from '../test-utils/renderApp';

describe('a file that another app opens', () => {
  const file = createTextFile('Harbour.fountain', 'EXT. HARBOUR - DAY');

  it('is imported when it starts the app', async () => {
    const services = createTestServices();
    services.links.initialUrl = 'content://mail/attachments/7';
    services.filePicker.nextFile = file;

    await renderApp({ services });

    expect(screen.getByText('“Harbour” is in your Library.')).toBeOnTheScreen();
  });

  it('is imported while another script is open', async () => {
    const { services } = await renderEditor(buildDocument([buildAction()]));
    services.filePicker.nextFile = file;

    act(() => services.links.openUrl('file:///Inbox/Harbour.fountain'));
    await advanceTime();

    expect(screen.getByText('“Harbour” is in your Library.')).toBeOnTheScreen();
  });

  it('is reported when it cannot be opened', async () => {
    const { services } = await renderApp();

    act(() => services.links.openUrl('content://mail/attachments/expired'));
    await advanceTime();

    expect(screen.getByText(/Couldn.t read this file/)).toBeOnTheScreen();
  });
});
