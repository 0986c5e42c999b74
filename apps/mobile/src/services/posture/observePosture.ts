import { Dimensions } from 'react-native';
import { shallowEqual } from 'react-redux';

import { devicePostureModule, type FoldReading } from '../../../modules/device-posture';
import { createObservable } from '../observable';
import { classifyPosture, type Posture, type PostureService } from './posture';

/** Stays flat where the native module is missing. */
export function observePosture(): PostureService {
  const posture = createObservable<Posture>({ kind: 'flat' });
  let lastReading: FoldReading = { fold: null, hingeAngle: null, isMultiWindow: false };

  function updatePosture(): void {
    const newPosture = classifyPosture(lastReading, Dimensions.get('window'));
    if (!shallowEqual(newPosture, posture.getValue())) posture.setValue(newPosture);
  }

  devicePostureModule?.addListener('onReading', reading => {
    // Each return to the foreground reports no angle until the sensor's first event.
    lastReading = { ...reading, hingeAngle: reading.hingeAngle ?? lastReading.hingeAngle };
    updatePosture();
  });
  Dimensions.addEventListener('change', updatePosture);
  return posture;
}
