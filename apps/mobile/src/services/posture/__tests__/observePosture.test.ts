import { Dimensions } from 'react-native';

import { devicePostureModule } from '../../../../modules/device-posture';
import { observePosture } from '../observePosture';

jest.mock('../../../../modules/device-posture', () => ({
  devicePostureModule: { addListener: jest.fn() },
}));

it('stays on the cover while the hinge sensor restarts', () => {
  Dimensions.set({ window: { width: 340, height: 340, scale: 2, fontScale: 1 } });
  const posture = observePosture();
  const [, sendReading] = devicePostureModule.addListener.mock.lastCall;
  sendReading({ fold: null, hingeAngle: 0, isMultiWindow: false });

  sendReading({ fold: null, hingeAngle: null, isMultiWindow: false });

  expect(posture.getValue()).toEqual({ kind: 'cover' });
});
