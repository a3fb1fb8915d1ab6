// Usage: runFirebase.ts <Firebase CLI arguments>
import { forwardSignals, MISSING_CLI_MESSAGE, spawnFirebase } from './childProcesses';

const firebase = spawnFirebase(process.argv.slice(2), 'inherit');
forwardSignals(firebase);
firebase.on('error', () => console.error(MISSING_CLI_MESSAGE));
firebase.on('close', (exitCode) => (process.exitCode = exitCode === 0 ? 0 : 1));
