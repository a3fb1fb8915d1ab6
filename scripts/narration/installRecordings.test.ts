import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatClipPath } from './clipLibrary';
import { decodeAudioFile, encodeAudioFile, filterSignal } from './ffmpeg';
import { installRecordings } from './installRecordings';

jest.mock('./ffmpeg');

// In these tests an input file is a JSON list of [seconds, amplitude] parts of a sine wave.
decodeAudioFile.mockImplementation(async (filePath, sampleRate) => {
  const values = JSON.parse(fs.readFileSync(filePath, 'utf8')).flatMap(([seconds, amplitude]) =>
    Array.from({ length: seconds * sampleRate }, (_, index) => amplitude * Math.sin(index / 10)),
  );
  return { sampleRate, samples: Float32Array.from(values) };
});
filterSignal.mockImplementation(async (signal) => signal);
encodeAudioFile.mockImplementation(async ({ samples, sampleRate }, filePath) =>
  fs.writeFileSync(filePath, String(samples.length / sampleRate)),
);

const SPEECH_IN_ROOM_NOISE = '[[1, 0.006], [0.5, 0.2], [2, 0.006]]';
const clips = ['api', 'bola', 'dadu', 'gigi', 'ibu', 'ubi'].map((text) => ({
  clipKind: 'word',
  audioKey: `word_${text}`,
  text,
}));
let rootDirectory;

function importFiles(contentsByPath) {
  const inputDirectory = fs.mkdtempSync(path.join(rootDirectory, 'input-'));
  for (const [filePath, contents] of Object.entries(contentsByPath)) {
    fs.mkdirSync(path.dirname(path.join(inputDirectory, filePath)), { recursive: true });
    fs.writeFileSync(path.join(inputDirectory, filePath), contents);
  }
  return installRecordings(clips, inputDirectory, rootDirectory);
}

beforeEach(() => {
  rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'kunang-import-'));
});
afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

it('reports a status for every delivered file, and the clips without a recording', async () => {
  const { results, missingKeys } = await importFiles({
    'Hari 1/WORD_BOLA.WAV': SPEECH_IN_ROOM_NOISE,
    '__MACOSX/._WORD_BOLA.WAV': '',
    'invoice.pdf': '',
    'word_api.flac': '[[1, 0.001]]',
    'word_dadu.m4a': 'truncated',
    'word_gigi.mp3': SPEECH_IN_ROOM_NOISE,
    'word_gigi.wav': SPEECH_IN_ROOM_NOISE,
    'word_ibu.wav': '[[61, 0.2]]',
    'word_sapi.wav': SPEECH_IN_ROOM_NOISE,
  });
  expect(results.map(({ filePath, status }) => `${path.basename(filePath)} ${status}`)).toEqual([
    'WORD_BOLA.WAV installed',
    'invoice.pdf ignored',
    'word_api.flac silent',
    'word_dadu.m4a unreadable',
    'word_gigi.mp3 duplicate',
    'word_gigi.wav duplicate',
    'word_ibu.wav tooLong',
    'word_sapi.wav unknown',
  ]);
  expect(missingKeys).toEqual(['word_api', 'word_dadu', 'word_gigi', 'word_ibu', 'word_ubi']);
});

it('trims room noise, and keeps the recording when a later file is rejected', async () => {
  await importFiles({ 'word_bola.wav': SPEECH_IN_ROOM_NOISE });
  await importFiles({ 'word_bola.wav': '[[1, 0]]' });
  const outputPath = path.join(rootDirectory, formatClipPath('word_bola', true));
  expect(Number(fs.readFileSync(outputPath, 'utf8'))).toBeCloseTo(0.59, 1);
});

it('names the cause when the directory is absent or has no audio', async () => {
  await expect(installRecordings(clips, 'absent', rootDirectory)).rejects.toThrow(
    'not a directory',
  );
  await expect(importFiles({ 'clips.zip': '' })).rejects.toThrow('contains no audio file');
});
