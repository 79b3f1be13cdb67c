/** The detector's input: acceleration magnitude with gravity, and roll in radians per second. */
export type Sample = [timeMs: number, accelerationG: number, rollRate: number];

export type SyntheticMotion = {
  /** One forearm roll per entry; positive turns the palm down. */
  rollsDegrees: number[];
  durationMs: number;
  /** From the start of one roll to the start of the next. */
  intervalMs: number;
  peakG: number;
  sampleIntervalMs?: number;
};

/** Roll rate and acceleration follow half a sine wave during each roll, and rest between rolls. */
export function synthesizeSamples(motion: SyntheticMotion): Sample[] {
  const { rollsDegrees, durationMs, intervalMs, peakG, sampleIntervalMs = 20 } = motion;
  const samples: Sample[] = [];
  for (let timeMs = 0; timeMs <= rollsDegrees.length * intervalMs; timeMs += sampleIntervalMs) {
    const rollRadians = ((rollsDegrees[Math.floor(timeMs / intervalMs)] ?? 0) * Math.PI) / 180;
    const progress = (timeMs % intervalMs) / durationMs;
    const intensity = progress < 1 ? Math.sin(Math.PI * progress) : 0;
    const peakRollRate = (rollRadians * Math.PI) / 2 / (durationMs / 1000);
    samples.push([timeMs, 1 + (peakG - 1) * intensity, peakRollRate * intensity]);
  }
  return samples;
}
