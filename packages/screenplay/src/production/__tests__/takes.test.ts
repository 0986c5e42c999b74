import { describe, expect, it } from 'vitest';

import { buildProductionData, buildShot, buildTake } from '../../test-utils';
import { createTakeDraft, toTakeDraft, validateTakeDraft } from '../takeDraft';
import { deleteTake, togglePreferredTake } from '../takes';

const shot = buildShot({ preferredTakeId: 'take-4' });
const data = buildProductionData({
  shots: [shot, buildShot({ id: 'shot-b', camera: 'B' })],
  takes: [
    buildTake({ id: 'take-1' }),
    buildTake({ id: 'take-4', number: 4, cameraRoll: 'A002', soundRoll: 'S001' }),
    buildTake({ shotId: 'shot-b', cameraRoll: 'B001', soundRoll: 'S002' }),
  ],
});

it('moves the star to another take', () => {
  expect(togglePreferredTake(data, data.takes[0]).shots[0].preferredTakeId).toBe('take-1');
});

it('clears the star of a deleted take', () => {
  expect(deleteTake(data, 'take-4').shots[0].preferredTakeId).toBeNull();
});

describe('createTakeDraft', () => {
  it('follows the highest number and preselects no status', () => {
    expect(createTakeDraft(data, shot, '2027-01-08')).toMatchObject({ number: '5', status: null });
  });

  it('copies the roll of the same camera and the latest sound roll', () => {
    expect(createTakeDraft(data, shot, '2027-01-08')).toMatchObject({
      cameraRoll: 'A002',
      soundRoll: 'S002',
    });
  });
});

describe('validateTakeDraft', () => {
  function validateFields(fields) {
    return validateTakeDraft(
      { ...toTakeDraft(buildTake({ number: 2 })), ...fields },
      [buildTake()],
      24,
    );
  }

  it.each([
    [{ number: '0' }, { number: 'invalidNumber' }],
    [{ number: '١' }, { number: 'duplicateNumber' }],
    [{ tcIn: '10:00' }, { tcIn: 'invalidTimecode' }],
    [{ tcIn: '10:00:00:24' }, { tcIn: 'frameOutOfRange' }],
    [{ tcIn: '10:00:00:01', tcOut: '10:00:00:00' }, { tcOut: 'outBeforeIn' }],
  ])('refuses %j with %j', (fields, errors) => {
    expect(validateFields(fields)).toMatchObject({ fields: null, errors });
  });

  it('refuses a take without a status', () => {
    expect(validateFields({ status: null }).fields).toBeNull();
  });

  it('accepts empty timecodes', () => {
    expect(validateFields({}).fields).toMatchObject({ number: 2, tcIn: null, tcOut: null });
  });

  it('accepts out before in across midnight', () => {
    const fields = { tcIn: '23:59:50:00', tcOut: '00:00:10:00', crossesMidnight: true };

    expect(validateFields(fields).fields).toMatchObject(fields);
  });

  it('clears the midnight switch when out follows in', () => {
    const { fields } = validateFields({
      tcIn: '10:00:00:00',
      tcOut: '10:00:10:00',
      crossesMidnight: true,
    });

    expect(fields.crossesMidnight).toBe(false);
  });
});
