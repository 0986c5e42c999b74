import { spawn, type ChildProcess } from 'node:child_process';

const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Expo keeps the terminal, because it prints its QR code and takes keys only there.
const PROCESSES: Record<string, ChildProcess> = {
  backend: spawn('poetry', ['-C', 'backend', 'run', 'python', '-m', 'dev'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  reader: spawn('vite', ['build', '--watch', '--logLevel', 'warn'], {
    cwd: 'apps/reader',
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  app: spawn('expo', ['start', 'dev'], {
    cwd: 'apps/mobile',
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  }),
};

function stopProcesses(): void {
  for (const child of Object.values(PROCESSES)) child.kill();
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

for (const [name, child] of Object.entries(PROCESSES)) {
  child.on('error', error => reportFailure(`${name} did not start: ${error.message}`));
  child.on('close', exitCode => {
    if (exitCode && !child.killed) reportFailure(`${name} exited with status ${exitCode}`);
    stopProcesses();
  });
}

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
