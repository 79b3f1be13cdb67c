const LOAD_DELAY_MS = 20;

/** Stands in for expo-video's player. It follows Jest's fake timers. */
export class FakeVideoPlayer {
  /** The duration in seconds of the video at `uri`, or null when it fails to load. */
  static getDuration = (_uri: string): number | null => 4;

  status = 'loading';
  duration = 0;
  playing = false;
  /** Above 1, the player runs ahead of its `playbackRate`. */
  clockSkew = 1;
  uri: string;

  private rate = 1;
  private anchor = { time: 0, clockMs: 0 };
  private statusListeners = new Set<(event) => void>();

  constructor(uri: string) {
    this.uri = uri;
    setTimeout(() => {
      const duration = FakeVideoPlayer.getDuration(uri);
      this.duration = duration ?? 0;
      this.status = duration === null ? 'error' : 'readyToPlay';
      this.statusListeners.forEach((listener) => listener({ status: this.status }));
    }, LOAD_DELAY_MS);
  }

  get currentTime() {
    const elapsedMs = this.playing ? performance.now() - this.anchor.clockMs : 0;
    const time = this.anchor.time + (elapsedMs / 1000) * this.rate * this.clockSkew;
    return Math.min(time, this.duration);
  }

  set currentTime(time) {
    this.anchor = { time, clockMs: performance.now() };
  }

  get playbackRate() {
    return this.rate;
  }

  /** As on iOS, setting a rate starts playback. */
  set playbackRate(rate) {
    this.play();
    this.rate = rate;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  addListener(eventName, listener) {
    if (eventName === 'statusChange') this.statusListeners.add(listener);
    return { remove: () => this.statusListeners.delete(listener) };
  }

  private setPlaying(isPlaying) {
    this.anchor = { time: this.currentTime, clockMs: performance.now() };
    this.playing = isPlaying;
  }
}
