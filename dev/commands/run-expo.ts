import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from '../../pipeline/project-directory';

/** Without these, Expo contacts its servers at start. The caller's environment overrides them. */
const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode skips the download of React Native DevTools, but would hide the QR code in a terminal.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

/** Runs the Expo CLI in the foreground, and adopts its exit code. */
export async function runExpo(
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
  // Otherwise Metro would outlive this process, and keep its port.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expoProcess.kill(signal));

  await once(expoProcess, 'exit');
  process.exitCode = expoProcess.exitCode ?? 1;
}
