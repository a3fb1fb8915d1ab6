import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readAppSource } from '../readAppSource';
import { auditClips } from './auditClips';
import {
  formatClipPath,
  getClipPath,
  INDEX_PATH,
  MANIFEST_PATH,
  RECORDING_DIRECTORY,
} from './clipLibrary';
import { collectClips, loadLineExports } from './collectClips';
import { updateClips } from './updateClips';

describe('bundled assets', () => {
  it('has a current, audible clip for all content (npm run narration:generate)', async () => {
    const clips = await collectClips();
    expect(clips.length).toBeGreaterThan(100);
    expect(await auditClips(clips, '.')).toEqual([]);
  });

  it('has no clip for a line that the app never plays', async () => {
    const sourceCode = readAppSource();
    const references = (await loadLineExports()).flatMap(([name, value]) => {
      if (typeof value === 'function') return [];
      const hasNamedLines =
        name.endsWith('_LINES') && !Array.isArray(value) && !sourceCode.includes(`${name}[`);
      return hasNamedLines ? Object.keys(value).map((key) => `${name}.${key}`) : [name];
    });
    expect(references).toContain('PLAYER_LINES.tryAgain');
    expect(
      references.filter(
        (reference) => !new RegExp(`(?<!const )\\b${reference}\\b`).test(sourceCode),
      ),
    ).toEqual([]);
  });

  it('uses only file names that stay distinct as Android resources', () => {
    const fileNames = fs
      .readdirSync('assets', { recursive: true })
      .filter((filePath) => /\.(mp3|wav|webp)$/i.test(filePath))
      .map((filePath) => path.basename(filePath));
    expect(fileNames.length).toBeGreaterThan(100);
    expect(fileNames.filter((fileName) => !/^[a-z0-9_]+\.\w+$/.test(fileName))).toEqual([]);
  });
});

describe('a generated clip directory', () => {
  const audibleMp3 = fs.readFileSync(getClipPath('number_1'));
  // MPEG-2 layer III frames (24 kb/s, 16 kHz, mono) without spectral data.
  const silentFrame = Buffer.concat([Buffer.from('fff338c4', 'hex'), Buffer.alloc(104)]);
  const silentMp3 = Buffer.concat(Array(30).fill(silentFrame));
  const createClip = (text, pronunciation = text) => ({
    clipKind: 'word',
    audioKey: `word_${text}`,
    text,
    pronunciation,
  });
  const [apel, bola] = [createClip('apel'), createClip('bola')];
  const apelPath = formatClipPath(apel.audioKey, false);
  const recordingPath = formatClipPath(apel.audioKey, true);
  let rootDirectory;
  const resolvePath = (filePath) => path.join(rootDirectory, filePath);
  const readText = (filePath) => fs.readFileSync(resolvePath(filePath), 'utf8');
  const generateClips = (clips, bytes = audibleMp3) =>
    updateClips(clips, rootDirectory, async (_clip, filePath) => fs.writeFileSync(filePath, bytes));

  beforeEach(async () => {
    rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'kunang-clips-'));
    await generateClips([apel, bola]);
  });
  afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));

  it('passes the audit and needs no synthesis', async () => {
    expect(await auditClips([apel, bola], rootDirectory)).toEqual([]);
    expect(await generateClips([apel, bola])).toMatchObject({ synthesizedCount: 0 });
  });

  it.each([
    ['missing', 'a deleted file', [apel, bola], () => fs.rmSync(resolvePath(apelPath)), 1],
    ['stale', 'a changed file', [apel, bola], () => fs.writeFileSync(resolvePath(apelPath), ''), 1],
    ['stale', 'a changed pronunciation', [createClip('apel', 'apél'), bola], () => {}, 1],
    ['orphaned', 'a removed clip', [bola], () => {}, 0],
  ])('reports and repairs "%s" after %s', async (fault, _cause, clips, inject, expectedCount) => {
    inject();
    expect(await auditClips(clips, rootDirectory)).toContain(`${fault}: ${apelPath}`);
    expect(await generateClips(clips)).toMatchObject({ synthesizedCount: expectedCount });
    expect(await auditClips(clips, rootDirectory)).toEqual([]);
  });

  it.each([
    ['silent: assets/narration/word_diam.mp3', 'diam', silentMp3],
    ['invalid name: assets/narration/word_Ma-in.mp3', 'Ma-in', audibleMp3],
  ])('reports "%s"', async (expectedFault, text, bytes) => {
    const clips = [apel, createClip(text), bola];
    await generateClips(clips, bytes);
    expect(await auditClips(clips, rootDirectory)).toEqual([expectedFault]);
  });

  it('reports an exceeded budget', async () => {
    fs.writeFileSync(resolvePath(apelPath), Buffer.alloc(15_000_001));
    const clips = [apel, ...Array.from({ length: 2500 }, (_, index) => createClip(`${index}`))];
    expect((await auditClips(clips, rootDirectory)).slice(-2)).toEqual([
      'over budget: 2501 clips exceed 2500',
      'over budget: 15000001 bytes exceed 15000000',
    ]);
  });

  it('removes the duplicate and stale lines of a merge without synthesis', async () => {
    const [manifest, index] = [MANIFEST_PATH, INDEX_PATH].map(readText);
    fs.appendFileSync(resolvePath(MANIFEST_PATH), `${manifest}word_apel\t0\t0\t1\n=======\n`);
    fs.writeFileSync(resolvePath(INDEX_PATH), index + index.replaceAll('apel', 'ubi'));
    expect(await auditClips([apel, bola], rootDirectory)).toEqual([`stale: ${INDEX_PATH}`]);
    expect(await generateClips([bola, apel])).toMatchObject({ synthesizedCount: 0 });
    expect([MANIFEST_PATH, INDEX_PATH].map(readText)).toEqual([manifest, index]);
  });

  it('prefers a recording, and never overwrites or deletes it', async () => {
    const recording = fs.readFileSync(getClipPath('number_2'));
    fs.mkdirSync(resolvePath(RECORDING_DIRECTORY));
    fs.writeFileSync(resolvePath(recordingPath), recording);
    fs.rmSync(resolvePath(MANIFEST_PATH));
    await generateClips([createClip('apel', 'apél')]);
    expect(readText(INDEX_PATH)).toContain(recordingPath);
    expect(await auditClips([apel], rootDirectory)).toEqual([]);

    expect(await generateClips([bola])).toMatchObject({ unusedRecordingPaths: [recordingPath] });
    expect(fs.readFileSync(resolvePath(recordingPath))).toEqual(recording);
  });
});
