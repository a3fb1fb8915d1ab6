import type { ChildProcess, StdioOptions } from 'node:child_process';
import spawn from 'cross-spawn';
import { EMULATOR_PROJECT_ID } from '../../functions/dev/emulatorUrls';

export const MISSING_CLI_MESSAGE =
  'The Firebase CLI is not on PATH (npm install -g firebase-tools)';

const FIREBASE_ENVIRONMENT = {
  // Without a network, the metadata server probe and the version checks delay start-up.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // Function discovery otherwise listens on a random port of every network interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds; the default of 10 is too short while Metro bundles on the same cores.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The emulator starts one Node process per parallel request, up to 50 by default.
  FUNCTIONS_EMULATOR_PARALLEL: '3',
};

/** Runs the Firebase CLI on PATH with the demo project, which needs no login. */
export function spawnFirebase(
  cliArguments: string[],
  stdio: StdioOptions,
  configPath = 'firebase.dev.json',
): ChildProcess {
  return spawn(
    'firebase',
    [
      ...cliArguments,
      '--config',
      configPath,
      '--project',
      EMULATOR_PROJECT_ID,
      '--non-interactive',
    ],
    { stdio, env: { ...process.env, ...FIREBASE_ENVIRONMENT } },
  );
}

/** Forwards termination signals, so this process exits only after its children. */
export function forwardSignals(...children: ChildProcess[]): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => children.forEach((child) => child.kill(signal)));
  }
}
