import { describe, expect, it } from 'vitest';

import { paginateScript } from '../../pagination';
import {
  buildDocument,
  buildHeading,
  buildProductionData,
  buildShot,
  buildTake,
} from '../../test-utils';
import { buildDailyLog } from '../dailyLog';
import { exportAle, exportResolveCsv } from '../reports/takeFiles';

const document = buildDocument([buildHeading({ id: 'scene' }), buildHeading({ id: 'scene-2' })]);
const timecodes = { tcIn: '10:00:00:00', tcOut: '10:01:02:03' };

function buildLog(takes, shots = [buildShot()], date = '2027-01-08') {
  return buildDailyLog(
    document,
    buildProductionData({ shots, takes }),
    date,
    paginateScript(document).sceneExtents,
  );
}

describe('buildDailyLog', () => {
  it('orders scenes by their first take', () => {
    const shots = [buildShot(), buildShot({ id: 'shot-2', sceneId: 'scene-2' })];
    const takes = [
      buildTake(),
      buildTake({ shotId: 'shot-2', createdAt: '2027-01-08T08:00:00.000Z' }),
    ];

    expect(buildLog(takes, shots).scenes.map(scene => scene.number)).toEqual(['2', '1']);
  });

  it('shows a pickup on its own day', () => {
    const takes = [buildTake(), buildTake({ number: 2, shootDate: '2027-01-09' })];

    expect(buildLog(takes, [buildShot()], '2027-01-09').scenes[0].shots[0].takes).toMatchObject([
      { number: 2 },
    ]);
  });

  it('marks the preferred take and gives its duration', () => {
    const log = buildLog(
      [buildTake({ id: 'take', ...timecodes })],
      [buildShot({ preferredTakeId: 'take' })],
    );

    expect(log.scenes[0].shots[0].takes).toMatchObject([
      { preferred: true, duration: '00:01:02:03' },
    ]);
  });

  it('keeps the takes of a scene whose heading was removed', () => {
    expect(buildLog([buildTake()], [buildShot({ sceneId: 'deleted' })]).totals.takeCount).toBe(1);
  });

  it('counts two cameras on one code as one setup', () => {
    const shots = [buildShot(), buildShot({ id: 'shot-b', camera: 'B' })];

    expect(buildLog([buildTake(), buildTake({ shotId: 'shot-b' })], shots).totals.setupCount).toBe(
      1,
    );
  });

  it('lists a planned shot without counting it', () => {
    expect(buildLog([])).toMatchObject({
      scenes: [{ shots: [{ code: '1' }] }],
      totals: { sceneCount: 0, eighths: 0, setupCount: 0 },
    });
  });

  it('lists each roll once', () => {
    const takes = ['A001', '', 'A001', 'A002'].map(cameraRoll => buildTake({ cameraRoll }));

    expect(buildLog(takes).totals.cameraRolls).toEqual(['A001', 'A002']);
  });
});

describe('exportAle', () => {
  it('writes the three sections with delimiters in text replaced', () => {
    const take = buildTake({
      ...timecodes,
      cameraRoll: 'A001',
      clipName: 'C1',
      comment: 'a\tb\nc',
    });

    expect(
      exportAle(buildLog([take]))
        .content.replaceAll('\t', '|')
        .split('\r\n'),
    ).toEqual([
      'Heading',
      'FIELD_DELIM|TABS',
      'VIDEO_FORMAT|1080',
      'AUDIO_FORMAT|48khz',
      'FPS|30',
      '',
      'Column',
      'Name|Tracks|Start|End|Tape|Scene|Take|Camera|Camroll|Soundroll|Shoot Date|Circled|DESCRIPT|COMMENTS',
      '',
      'Data',
      'C1|VA1A2|10:00:00:00|10:01:02:03|A001|1|1|A|A001||2027-01-08|Y||a b c',
      '',
    ]);
  });

  it('counts the takes left out for lack of timecode', () => {
    expect(exportAle(buildLog([buildTake(timecodes), buildTake()])).omittedTakeCount).toBe(1);
  });
});

describe('exportResolveCsv', () => {
  it.each([
    ['quotes commas and quotation marks', 'Soft, "ok"', '"Soft, ""ok"""'],
    ['keeps a formula as text', '=1+1', "'=1+1"],
  ])('%s', (_title, comment, expectedCell) => {
    const [, row] = exportResolveCsv(buildLog([buildTake({ comment })])).split('\r\n');

    expect(row).toBe(`,,,,1,1,1,1,A,,1,2027-01-08,,,${expectedCell}`);
  });
});
