// Stands in for expo-audio under Jest, with the behavior read from its Android and iOS sources.
const DEFAULT_STATE = {
  /** What follows play(): 'finish', 'error', 'noEvent' or 'throw'. */
  playbackMode: 'finish',
  playbackMs: 60,
  audioMode: undefined,
};

const audioMock = {
  ...DEFAULT_STATE,
  players: [],
  getLivePlayers: () => audioMock.players.filter((player) => !player.isReleased),
  getAudiblePlayers: () => audioMock.players.filter(({ playing, volume }) => playing && volume > 0),
  /** Pauses the playing players. The returned function resumes them, even after a pause() call. */
  interruptPlayback() {
    const interruptedPlayers = audioMock.players.filter((player) => player.playing);
    interruptedPlayers.forEach((player) => player.pause());
    return () => interruptedPlayers.forEach((player) => player.play());
  },
  async setAudioMode(audioMode) {
    audioMock.audioMode = audioMode;
  },
  reset() {
    audioMock.getLivePlayers().forEach((player) => player.pause());
    Object.assign(audioMock, DEFAULT_STATE, { players: [] });
  },
};

class MockAudioPlayer {
  volume = 1;
  loop = false;
  playing = false;
  isAtEnd = false;
  isRegistered = true;
  isReleased = false;
  listeners = new Set();
  playedSources = [];

  constructor(source) {
    this.source = source;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status) {
    const defaults = { playing: this.playing, currentTime: 0, didJustFinish: false, error: null };
    [...this.listeners].forEach((listener) => listener({ ...defaults, ...status }));
  }

  play() {
    const { playbackMode, playbackMs } = audioMock;
    if (this.isReleased) throw new Error('play() was called on a released player');
    if (playbackMode === 'throw') throw new Error('Session activation failed');
    if (this.playing || this.isAtEnd) return;
    if (playbackMode === 'error') {
      this.timer = setTimeout(() => this.emitStatus({ error: 'Source error' }), 0);
      return;
    }
    this.playing = true;
    this.playedSources.push(this.source);
    if (this.loop || playbackMode === 'noEvent') return;
    this.timer = setTimeout(() => {
      this.playing = false;
      this.isAtEnd = true;
      this.emitStatus({ didJustFinish: true });
    }, playbackMs);
  }

  pause() {
    if (this.isReleased) throw new Error('pause() was called on a released player');
    clearTimeout(this.timer);
    this.playing = false;
  }

  replace(source) {
    const wasPlaying = this.playing;
    this.pause();
    this.source = source;
    this.isAtEnd = false;
    if (wasPlaying) this.play();
  }

  async seekTo() {
    this.replace(this.source);
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    this.pause();
    this.isReleased = true;
  }
}

module.exports = {
  audioMock,
  createAudioPlayer(source) {
    const player = new MockAudioPlayer(source);
    audioMock.players.push(player);
    return player;
  },
  setAudioModeAsync: (audioMode) => audioMock.setAudioMode(audioMode),
};
