import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '../../services/billing';
import { createTestServices } from '../../test-utils/createTestServices';
import { listWatermarks, renderExport, TWO_PAGE_SCRIPT } from '../../test-utils/exportSteps';
import {
  advanceTime,
  openScriptRow,
  openTool,
  press,
  renderApp,
  restartApp,
} from '../../test-utils/renderApp';

const BUY = 'Buy for $29.99';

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
