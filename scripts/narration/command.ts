import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';

/** Maps with one pending `transform` call per processor core. */
export function mapInParallel<T, U>(
  values: T[],
  transform: (value: T) => Promise<U>,
): Promise<U[]> {
  return Readable.from(values).map(transform, { concurrency: availableParallelism() }).toArray();
}

export function printList(heading: string, items: string[]): void {
  if (items.length > 0) console.log(`${heading} (${items.length}):\n  ${items.join('\n  ')}`);
}

/** Reports a failure as its message and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.constructor === Error ? error.message : error);
    process.exitCode = 1;
  });
}
