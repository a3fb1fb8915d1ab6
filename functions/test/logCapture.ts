import { format } from 'node:util';

const logLines = [];

// A setup file, because firebase-functions binds the console methods when it is imported.
for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
  jest.spyOn(console, method).mockImplementation((...values) => logLines.push(format(...values)));
}

beforeEach(() => {
  logLines.length = 0;
});

export const getLogText = () => logLines.join('\n');
export const getLogEntries = () => logLines.map((line) => JSON.parse(line));
