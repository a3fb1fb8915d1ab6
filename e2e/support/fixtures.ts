import { test as baseTest, expect } from '@playwright/test';

/** Fails on any console error or uncaught exception that `expectedErrorPattern` does not match. */
export const test = baseTest.extend<{ expectedErrorPattern: RegExp | undefined; errorCheck: void }>(
  {
    expectedErrorPattern: [undefined, { option: true }],
    errorCheck: [
      async ({ context, expectedErrorPattern }, runTest) => {
        const errors: string[] = [];
        context.on('console', (message) => {
          if (message.type() === 'error')
            errors.push(`${message.text()} (${message.location().url})`);
        });
        context.on('weberror', (webError) =>
          errors.push(webError.error().stack || String(webError.error())),
        );
        await runTest();
        expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
      },
      { auto: true },
    ],
  },
);

export { expect };
