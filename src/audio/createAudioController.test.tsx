import { createWordClip } from '@/data/narration/clips';
import { audioMock } from '../../test/expoAudioMock';
import { createAudioController } from './createAudioController';

jest.mock('./clipIndex.generated', () => ({
  CLIP_ROWS: ['api', 'bola', 'ubi'].map((text) => [`word_${text}`, 500, () => text]),
}));

const CLIP_MS = 500;
const EFFECT_IDS = ['tap', 'pop', 'correct', 'retry', 'star', 'fanfare'];
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getVoicePlayer = () => audioMock.players.find(({ source }) => typeof source === 'string');
const getMusicPlayer = () => audioMock.players.find(({ loop }) => loop);
const getAudibleSources = () => audioMock.getAudiblePlayers().map(({ source }) => source);
let audio;
let setDeviceVolume;
const playWords = (...words) => audio.playUtterance(words.map(createWordClip));
const getStatus = () => audio.statusStore.getState();

beforeEach(() => {
  jest.useFakeTimers();
  audioMock.reset();
  audioMock.playbackMs = CLIP_MS;
  audio = createAudioController({
    subscribe(listener) {
      setDeviceVolume = listener;
      return () => (setDeviceVolume = undefined);
    },
  });
});
afterEach(() => audio.release());

it('creates no player at start-up or on the tap path', () => {
  audio.startMusic();
  audio.playEffect('tap');
  playWords('api');
  expect(audioMock.players).toEqual([]);
});

it('plays clips in order, in silent mode too, and keeps the caption afterwards', async () => {
  const completion = playWords('api', 'bola');
  await advanceTime(1200);
  expect(await completion).toBe(true);
  expect(getVoicePlayer().playedSources).toEqual(['api', 'bola']);
  expect(audioMock.audioMode.playsInSilentMode).toBe(true);
  expect(getStatus()).toEqual({ caption: 'api bola', isMuted: false, isAudioMissing: false });
});

describe('voices never overlap or outlast their cause', () => {
  it('replaces the current utterance', async () => {
    const completions = [playWords('api', 'api')];
    await advanceTime(100);
    completions.push(playWords('bola'), playWords('ubi'));
    await advanceTime(100);
    expect(getAudibleSources()).toEqual(['ubi']);
    await advanceTime(5000);
    expect(await Promise.all(completions)).toEqual([false, false, true]);
    expect(getVoicePlayer().playedSources).toEqual(['api', 'ubi']);
  });

  it.each([100, CLIP_MS + 20])('plays nothing after a cancellation at %i ms', async (delayMs) => {
    const completion = playWords('api', 'bola');
    await advanceTime(delayMs);
    audio.cancelUtterance();
    expect(getAudibleSources()).toEqual([]);
    await advanceTime(5000);
    expect(await completion).toBe(false);
    expect(getVoicePlayer().playedSources).toEqual(['api']);
    expect(getStatus().caption).toBe('');
  });

  it('ignores a finish event of the replaced clip', async () => {
    playWords('api', 'bola');
    await advanceTime(5);
    getVoicePlayer().emitStatus({ didJustFinish: true });
    await advanceTime(300);
    expect(getAudibleSources()).toEqual(['api']);
  });

  it('is silent in the background, and resumes only the music', async () => {
    audio.startMusic();
    audio.playEffect('fanfare');
    const completion = playWords('api', 'bola');
    await advanceTime(100);
    expect(getAudibleSources()).toHaveLength(3);
    const resumePlayback = audioMock.interruptPlayback();
    audio.setForeground(false);
    audio.playEffect('tap');
    expect(await Promise.all([completion, playWords('ubi')])).toEqual([false, false]);
    await advanceTime(100);
    resumePlayback();
    expect(getAudibleSources()).toEqual([]);
    audio.setForeground(true);
    expect(audioMock.getAudiblePlayers()).toEqual([getMusicPlayer()]);
  });
});

describe('missing audio never blocks', () => {
  it.each([
    ['a clip that is not bundled', 'finish', 'sapi'],
    ['a playback error', 'error', 'api'],
    ['a native exception', 'throw', 'api'],
    ['no finish event', 'noEvent', 'api'],
  ])('shows the text and completes after %s', async (_cause, playbackMode, word) => {
    audioMock.playbackMode = playbackMode;
    audio.startMusic();
    audio.playEffect('tap');
    const onSettled = jest.fn();
    playWords(word).then(onSettled);
    await advanceTime(CLIP_MS);
    expect(onSettled).not.toHaveBeenCalled();
    await advanceTime(2000);
    expect(onSettled).toHaveBeenCalledWith(true);
    expect(getStatus()).toMatchObject({ caption: word, isAudioMissing: true });

    audioMock.playbackMode = 'finish';
    playWords('bola');
    await advanceTime(1000);
    expect(getStatus().isAudioMissing).toBe(false);
  });

  it('keeps the text when only the first clip is missing', async () => {
    playWords('sapi', 'bola');
    await advanceTime(3000);
    expect(getVoicePlayer().playedSources).toEqual(['bola']);
    expect(getStatus().isAudioMissing).toBe(true);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Audio session unavailable'))],
    ['never completes', () => new Promise(() => {})],
  ])('completes when audio setup %s', async (_outcome, setAudioMode) => {
    jest.spyOn(audioMock, 'setAudioMode').mockImplementationOnce(setAudioMode);
    const completion = playWords('api');
    await advanceTime(10_000);
    expect(await completion).toBe(true);
    expect(getStatus().isAudioMissing).toBe(true);
  });
});

it('has the same players after 500 clips and effects, and releases them all', async () => {
  audio.startMusic();
  for (let index = 0; index < 500; index++) {
    audio.playEffect(EFFECT_IDS[index % EFFECT_IDS.length]);
    playWords('api');
    await advanceTime(index % 2 === 0 ? 100 : CLIP_MS + 100);
  }
  expect(audioMock.players).toHaveLength(EFFECT_IDS.length + 2);
  const playCount = audioMock.players.flatMap(({ playedSources }) => playedSources).length;
  expect(playCount).toBe(500 + 500 + 1);
  audio.release();
  expect(audioMock.players.filter((player) => player.isRegistered || !player.isReleased)).toEqual(
    [],
  );
  expect(setDeviceVolume).toBeUndefined();
});

it('ducks the music under the voice, and stops it when it is switched off', async () => {
  audio.startMusic();
  await advanceTime(3000);
  const fullVolume = getMusicPlayer().volume;
  playWords('api');
  await advanceTime(150);
  expect(getMusicPlayer().volume).toBeLessThan(fullVolume / 3);
  await advanceTime(3000);
  expect(getMusicPlayer().volume).toBe(fullVolume);
  audio.setSettings({ volume: 1, musicOn: false });
  expect(getMusicPlayer().playing).toBe(false);
});

it('reports muting for the device volume and for the narrator volume', async () => {
  setDeviceVolume(0);
  expect(getStatus().isMuted).toBe(true);
  setDeviceVolume(0.5);
  expect(getStatus().isMuted).toBe(false);
  playWords('api');
  await advanceTime(100);
  audio.setSettings({ volume: 0, musicOn: true });
  expect(getStatus().isMuted).toBe(true);
  expect(getAudibleSources()).toEqual([]);
});
