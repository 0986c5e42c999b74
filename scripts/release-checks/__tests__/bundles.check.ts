import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { APP_DIRECTORY, runExpo } from '../runExpo';

/** Compiling to bytecode catches syntax that Hermes lacks. Its Linux compiler is x64 only. */
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

function listBundledSources(platform) {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const sourceMapNames = readdirSync(directory).filter(name => name.endsWith('.map'));
  return sourceMapNames
    .flatMap(name => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources)
    .filter(source => !source.includes('node_modules/'));
}

beforeAll(() => {
  runExpo(['expo', 'export', '-p', 'android', '-p', 'ios', '--source-maps', ...BYTECODE_ARGUMENTS]);
});

describe.each(['android', 'ios'])('the production bundle for %s', platform => {
  it('holds the production services', () => {
    expect(listBundledSources(platform)).toContainEqual(
      expect.stringContaining('createProductionServices'),
    );
  });

  it('holds no dev or test module', () => {
    const forbiddenSources = listBundledSources(platform).filter(source =>
      /(^|\/)(dev|test-utils|__tests__)\//.test(source),
    );

    expect(forbiddenSources).toEqual([]);
  });
});
