// Usage: runWithEmulator.ts [--config <Firebase config>] -- <command> [arguments]
// The command keeps the terminal, which Expo needs for its QR code and keys. The Functions
// emulator runs beside it, writes to a log file and stops when the command exits.
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import spawn from 'cross-spawn';
import { forwardSignals, MISSING_CLI_MESSAGE, spawnFirebase } from './childProcesses';

const LOG_PATH = '.cache/functions-emulator.log';

const { values, positionals } = parseArgs({
  options: { config: { type: 'string' } },
  allowPositionals: true,
});
const [command, ...commandArguments] = positionals;
if (!command) throw new Error('Expected a command after "--"');

const app = spawn(command, commandArguments, { stdio: 'inherit' });
const emulator = spawnFirebase(
  ['emulators:start', '--only', 'functions'],
  ['ignore', 'pipe', 'pipe'],
  values.config,
);
forwardSignals(app, emulator);

app.on('error', (error) => console.error(error.message));
app.on('close', (exitCode) => {
  process.exitCode = exitCode ?? 1;
  // A second signal would make the CLI exit without stopping its workers.
  if (!emulator.killed) emulator.kill();
});

function reportFailure(cause: string): void {
  console.warn(`${cause}. The app still runs, but cannot verify purchases.`);
}

emulator.on('error', () => reportFailure(MISSING_CLI_MESSAGE));
emulator.on('exit', (exitCode, signal) => {
  if (emulator.killed || exitCode === 0 || signal === 'SIGINT') return;
  reportFailure(
    `The Functions emulator exited with ${signal ?? `code ${exitCode}`} (see ${LOG_PATH})`,
  );
});

mkdirSync(path.dirname(LOG_PATH), { recursive: true });
const logStream = createWriteStream(LOG_PATH);

function handleEmulatorOutput(line: string): void {
  logStream.write(`${line}\n`);
  if (/verifyPurchase.*function initialized/.test(line)) {
    console.log(`The Functions emulator is ready (log: ${LOG_PATH}).`);
  } else if (line.includes('Failed to load function definition')) {
    reportFailure(`The Functions emulator could not load verifyPurchase (see ${LOG_PATH})`);
  }
}

for (const output of [emulator.stdout, emulator.stderr]) {
  if (output) createInterface(output).on('line', handleEmulatorOutput);
}
