import { createStore, type StoreApi } from 'zustand/vanilla';
import { getAudioKey } from '@/data/narration/audioKey';
import { getCaption } from '@/data/narration/caption';
import type {
  NarrationStatus,
  Narrator,
  PositionListener,
  SoundEffectId,
  Utterance,
} from '@/types/narration';
import type { VolumeMonitor } from '@/types/services';
import { getGapMs, getReadingTimeMs } from './clipTiming';
import type { Mixer } from './createMixer';

const MIXER_LOAD_TIMEOUT_MS = 5000;
const MUSIC_VOLUME = 0.3;
const DUCKED_MUSIC_VOLUME = 0.08;

interface AudioSettings {
  /** The level of the voice and the effects, from 0 to 1. */
  volume: number;
  musicOn: boolean;
}

export interface AudioController extends Narrator {
  statusStore: StoreApi<NarrationStatus>;
  /** A narrator on the same queue whose `cancelUtterance` affects only its own utterances. */
  createScopedNarrator(): Narrator;
  setSettings(settings: AudioSettings): void;
  setForeground(isForeground: boolean): void;
  /** From this call on, music plays whenever `musicOn` is set and the app is in the foreground. */
  startMusic(): void;
  release(): void;
}

interface PlaybackRequest {
  utterance: Utterance;
  onPosition?: PositionListener;
  resolve(isCompleted: boolean): void;
  timer?: ReturnType<typeof setTimeout>;
}

/** Cancelling `request` clears the timer, so the caller never resumes. */
function delayRequest(request: PlaybackRequest, delayMs: number): Promise<void> {
  return new Promise((resolve) => (request.timer = setTimeout(resolve, delayMs)));
}

export function createAudioController(volumeMonitor: VolumeMonitor): AudioController {
  const statusStore = createStore<NarrationStatus>(() => ({
    caption: '',
    isMuted: false,
    isAudioMissing: false,
  }));
  let settings: AudioSettings = { volume: 1, musicOn: true };
  let deviceVolume = 1;
  let isForeground = true;
  let isReleased = false;
  let isMusicStarted = false;
  let mixer: Mixer | undefined;
  let mixerLoad: Promise<void> | undefined;
  let activeRequest: PlaybackRequest | undefined;
  let captionOwner: Narrator | undefined;

  const canPlay = () => isForeground && !isReleased;

  function setStatus<Key extends keyof NarrationStatus>(key: Key, value: NarrationStatus[Key]) {
    if (statusStore.getState()[key] !== value) statusStore.setState({ [key]: value });
  }

  function updateMutedStatus(): void {
    setStatus('isMuted', deviceVolume === 0 || settings.volume === 0);
  }

  /** Keeps expo-audio and the clip index off the start-up path. A failed load is retried. */
  function loadMixer(): Promise<void> {
    mixerLoad ??= import('./createMixer')
      .then(async ({ createMixer }) => {
        mixer = await createMixer();
        updateVolumes();
      })
      .catch(() => (mixerLoad = undefined));
    return mixerLoad;
  }

  function getMusicVolume(): number {
    if (!canPlay() || !isMusicStarted || !settings.musicOn) return 0;
    const isVoiceAudible = activeRequest !== undefined && settings.volume > 0;
    return isVoiceAudible ? DUCKED_MUSIC_VOLUME * settings.volume : MUSIC_VOLUME;
  }

  function updateVolumes(): void {
    mixer?.voice.setVolume(settings.volume);
    mixer?.music.fadeVolume(getMusicVolume());
  }

  function settleRequest(isCompleted: boolean): void {
    if (!activeRequest) return;
    clearTimeout(activeRequest.timer);
    activeRequest.resolve(isCompleted);
    activeRequest = undefined;
    mixer?.voice.stop();
  }

  async function runRequest(request: PlaybackRequest): Promise<void> {
    // Player calls block on Android's main thread, so the tap's feedback renders first.
    await delayRequest(request, 0);
    if (!mixer) {
      await Promise.race([loadMixer(), delayRequest(request, MIXER_LOAD_TIMEOUT_MS)]);
      clearTimeout(request.timer);
    }
    if (request !== activeRequest) return;
    updateVolumes();

    let hasFailed = false;
    const updateMissingStatus = () => setStatus('isAudioMissing', hasFailed);
    const reportPosition: PositionListener = (positionMs, durationMs) => {
      updateMissingStatus();
      request.onPosition?.(positionMs, durationMs);
    };
    for (const [index, clip] of request.utterance.entries()) {
      const outcome = await (mixer?.voice.playClip(getAudioKey(clip), reportPosition) ?? 'failed');
      if (request !== activeRequest) return;
      hasFailed ||= outcome !== 'finished';
      updateMissingStatus();
      if (outcome === 'failed') {
        request.onPosition?.(0, getReadingTimeMs(clip));
        await delayRequest(request, getReadingTimeMs(clip));
      } else if (index < request.utterance.length - 1) await delayRequest(request, getGapMs(clip));
      if (request !== activeRequest) return;
    }
    settleRequest(true);
    updateVolumes();
  }

  function playUtterance(
    utterance: Utterance,
    onPosition?: PositionListener,
    owner?: Narrator,
  ): Promise<boolean> {
    if (!canPlay()) return Promise.resolve(false);
    settleRequest(false);
    captionOwner = owner;
    return new Promise((resolve) => {
      activeRequest = { utterance, onPosition, resolve };
      void runRequest(activeRequest);
      setStatus('caption', getCaption(utterance));
    });
  }

  function cancelUtterance(): void {
    if (activeRequest) {
      settleRequest(false);
      updateVolumes();
    }
    setStatus('caption', '');
  }

  function playEffect(effectId: SoundEffectId): void {
    if (settings.volume === 0) return;
    setTimeout(() => {
      if (!canPlay()) return;
      loadMixer()
        .then(() => (canPlay() ? mixer?.effects.playEffect(effectId, settings.volume) : undefined))
        // An effect only accompanies visible feedback, so its failure needs no fallback.
        .catch(() => undefined);
    }, 0);
  }

  function setForeground(nextIsForeground: boolean): void {
    isForeground = nextIsForeground;
    if (!isForeground) {
      settleRequest(false);
      mixer?.effects.stop();
    }
    updateVolumes();
  }

  const unsubscribeVolume = volumeMonitor.subscribe((volume) => {
    deviceVolume = volume;
    updateMutedStatus();
  });

  return {
    statusStore,
    playUtterance: (utterance, onPosition) => playUtterance(utterance, onPosition),
    cancelUtterance,
    playEffect,
    setForeground,
    createScopedNarrator() {
      const narrator: Narrator = {
        playUtterance: (utterance, onPosition) => playUtterance(utterance, onPosition, narrator),
        cancelUtterance() {
          if (captionOwner === narrator) cancelUtterance();
        },
        playEffect,
      };
      return narrator;
    },
    setSettings({ volume, musicOn }) {
      settings = { volume, musicOn };
      updateMutedStatus();
      updateVolumes();
    },
    startMusic() {
      if (isMusicStarted) return;
      isMusicStarted = true;
      setTimeout(() => void (isReleased || loadMixer().then(updateVolumes)), 0);
    },
    release() {
      isReleased = true;
      setForeground(false);
      unsubscribeVolume();
      if (mixer) Object.values(mixer).forEach((channel) => channel.release());
    },
  };
}
