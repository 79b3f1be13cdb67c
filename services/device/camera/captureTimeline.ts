/** A larger step between capture timestamps means that the camera's clock may have restarted. */
const MAX_CAPTURE_INTERVAL_MS = 1000;

/** Converts the camera's capture times, which have an unknown origin, to the app's clock. */
type CaptureTimeline = {
  /**
   * `captureMs` is on the camera's clock and `arrivalMs` on the app's. Results never decrease.
   */
  convertTime(captureMs: number, arrivalMs: number): number;
  /** Forgets the origin. Call it when the camera restarts. */
  reset(): void;
};

/**
 * Delivery only ever adds delay, so the smallest `arrivalMs - captureMs` is the best estimate of
 * the offset between the clocks. Frames that arrive in a burst keep their true spacing.
 */
export function createCaptureTimeline(): CaptureTimeline {
  let offsetMs = Infinity;
  let previousCaptureMs = -Infinity;
  let previousTimeMs = -Infinity;

  return {
    convertTime(captureMs, arrivalMs) {
      const intervalMs = captureMs - previousCaptureMs;
      if (intervalMs < 0 || intervalMs > MAX_CAPTURE_INTERVAL_MS) offsetMs = Infinity;
      offsetMs = Math.min(offsetMs, arrivalMs - captureMs);
      previousCaptureMs = captureMs;
      previousTimeMs = Math.max(previousTimeMs, captureMs + offsetMs);
      return previousTimeMs;
    },
    reset() {
      offsetMs = Infinity;
    },
  };
}
