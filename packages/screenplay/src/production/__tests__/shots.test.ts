import { expect, it } from 'vitest';

import { buildCoverageLine, buildProductionData, buildShot, buildTake } from '../../test-utils';
import { createShot, deleteShot, saveShot } from '../shots';

it('codes shots from the scene number through the letters without I and O', () => {
  let data = buildProductionData();
  for (let index = 0; index < 26; index += 1) {
    data = saveShot(
      data,
      createShot(data, { id: 'scene', number: '7' }, { id: `${index}`, shootDate: '2027-01-08' }),
    );
  }

  expect(data.shots.map(shot => shot.code).join(' ')).toBe(
    '7 7A 7B 7C 7D 7E 7F 7G 7H 7J 7K 7L 7M 7N 7P 7Q 7R 7S 7T 7U 7V 7W 7X 7Y 7Z 7AA',
  );
});

it('replaces a shot that is saved again', () => {
  const data = saveShot(
    buildProductionData({ shots: [buildShot()] }),
    buildShot({ lens: '50 mm' }),
  );

  expect(data.shots).toMatchObject([{ lens: '50 mm' }]);
});

it('deletes the takes and lines of a deleted shot', () => {
  const data = buildProductionData({
    shots: [buildShot()],
    takes: [buildTake()],
    coverageLines: [buildCoverageLine()],
  });

  expect(deleteShot(data, 'shot')).toEqual(buildProductionData());
});
