import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');

/** Inside the repository, so that a copy of the app resolves the same packages. */
export const SCRATCH_DIRECTORY = path.resolve(__dirname, '../../test-results/release-checks');

/** Returns the command's standard output. */
export function runExpo(commandArguments: string[], workingDirectory = APP_DIRECTORY): string {
  return execFileSync('npx', commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
