import { COLORS } from '@fanoos/design-tokens';
import { buildAction, buildDocument } from '@fanoos/screenplay/test-utils';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  openScriptRow,
  press,
  renderApp,
  restartApp,
} from '../../../test-utils/renderApp';

async function openSettings() {
  const app = await renderApp({ scripts: [buildDocument([buildAction()])] });
  await press('Settings');
  return app;
}

it('switches to the dark theme at once', async () => {
  await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.primaryText,
  });
});

it('keeps the interface language after a restart', async () => {
  const { services } = await openSettings();
  await press('App language');
  await press('Русский', 'radio');
  await advanceTime(1_000);

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Библиотека' })).toBeOnTheScreen();
});

it('enlarges the text in the editor', async () => {
  await openSettings();

  await press('Larger text');
  await press('Larger text');
  await press('Back');
  await openScriptRow('Test');

  expect(screen.getByLabelText('Action text')).toHaveStyle({ fontSize: 18 });
});

it('plays no haptic once haptics are off', async () => {
  const { services } = await openSettings();
  await press('Haptics', 'switch');
  services.haptics.playTap.mockClear();

  await press('Back');

  expect(services.haptics.playTap).not.toHaveBeenCalled();
});

it('shows the licence of a bundled font', async () => {
  await openSettings();

  await press('Licences');
  await press('Courier Prime');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
