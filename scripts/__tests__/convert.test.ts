import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeEach, describe, expect, it, vi } from 'vitest';

vi.setConfig({ testTimeout: 60_000 });

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fanoos-convert-'));
  writeFileSync(path.join(directory, 'Ёлка.fountain'), 'INT. HALL - DAY\n\nRain.');
  return () => rmSync(directory, { recursive: true });
});

function runConvert(...args: string[]) {
  const scriptPath = path.join(import.meta.dirname, '../convert.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

describe('npm run convert', () => {
  it.each([
    ['fdx', '<?xml'],
    ['fountain', 'INT. HALL'],
    ['lantern', '{"version":1'],
    ['pdf', '%PDF'],
  ])('writes %s under the name of the input', (format, expectedStart) => {
    runConvert('--format', format, '--output-directory', 'output', 'Ёлка.fountain');

    const content = readFileSync(path.join(directory, 'output', `Ёлка.${format}`), 'utf8');
    expect(content.slice(0, expectedStart.length)).toBe(expectedStart);
  });

  it('reports a damaged file, converts the others and exits with 1', () => {
    writeFileSync(path.join(directory, 'damaged.fdx'), '<FinalDraft><Content>');

    const result = runConvert(
      '--format',
      'lantern',
      '--output-directory',
      'output',
      'damaged.fdx',
      'Ёлка.fountain',
    );

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('damaged.fdx: invalid XML'),
    });
    expect(readdirSync(path.join(directory, 'output'))).toEqual(['Ёлка.lantern']);
  });

  it('refuses to overwrite its input', () => {
    const result = runConvert('--format', 'fountain', '--output-directory', '.', 'Ёлка.fountain');

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('would overwrite') });
  });

  it('prints its usage for an unknown format', () => {
    const result = runConvert('--format', 'docx', '--output-directory', 'output', 'Ёлка.fountain');

    expect(result).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
  });
});
