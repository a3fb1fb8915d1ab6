import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it starts no browser UI for each page.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** `undefined` selects the browser that `npx playwright install chromium` downloads. */
export function findChromiumPath(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) =>
      CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
    );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
