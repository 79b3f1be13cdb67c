/** Writes assets/sounds/*.wav. Each sound is a sum of exponentially decaying sine partials. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets/sounds');
const SAMPLE_RATE_HZ = 44_100;
const FADE_OUT_SECONDS = 0.03;

type Overtone = { frequencyRatio: number; amplitude: number; decaySeconds: number };
type Timbre = { attackSeconds: number; overtones: Overtone[] };
type Note = { timbre: Timbre; frequencyHz: number; startSeconds: number };
type Sound = { durationSeconds: number; peakAmplitude: number; notes: Note[] };

/** Inharmonic and nearly silent after 60 ms, so that fast repeats do not overlap. */
const WOOD_BLOCK: Timbre = {
  attackSeconds: 0.0006,
  overtones: [
    { frequencyRatio: 0.53, amplitude: 0.3, decaySeconds: 0.011 },
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.016 },
    { frequencyRatio: 1.58, amplitude: 0.45, decaySeconds: 0.009 },
    { frequencyRatio: 2.71, amplitude: 0.25, decaySeconds: 0.004 },
    { frequencyRatio: 4.36, amplitude: 0.12, decaySeconds: 0.002 },
  ],
};

const MALLET: Timbre = {
  attackSeconds: 0.004,
  overtones: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.09 },
    { frequencyRatio: 2, amplitude: 0.3, decaySeconds: 0.06 },
    { frequencyRatio: 4, amplitude: 0.12, decaySeconds: 0.025 },
  ],
};

/** The detuned second partial gives the slow beating of a bowl bell. */
const BELL: Timbre = {
  attackSeconds: 0.002,
  overtones: [
    { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.3 },
    { frequencyRatio: 1.004, amplitude: 0.35, decaySeconds: 0.3 },
    { frequencyRatio: 2, amplitude: 0.2, decaySeconds: 0.18 },
    { frequencyRatio: 2.76, amplitude: 0.2, decaySeconds: 0.1 },
    { frequencyRatio: 5.4, amplitude: 0.05, decaySeconds: 0.04 },
  ],
};

function createSequence(timbre: Timbre, intervalSeconds: number, frequenciesHz: number[]): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    timbre,
    frequencyHz,
    startSeconds: index * intervalSeconds,
  }));
}

/** Fundamentals stay above 400 Hz, below which a phone's speaker is quiet. */
const SOUNDS: Record<string, Sound> = {
  tick: { durationSeconds: 0.14, peakAmplitude: 0.85, notes: createSequence(WOOD_BLOCK, 0, [980]) },
  armed: {
    durationSeconds: 1.2,
    peakAmplitude: 0.7,
    notes: createSequence(BELL, 0.11, [783.99, 1174.66]),
  },
  'tracking-lost': {
    durationSeconds: 0.6,
    peakAmplitude: 0.65,
    notes: createSequence(MALLET, 0.16, [587.33, 440]),
  },
  // The Japanese yo scale on D, rising one octave and a fourth.
  celebration: {
    durationSeconds: 2,
    peakAmplitude: 0.8,
    notes: createSequence(BELL, 0.095, [587.33, 659.25, 783.99, 880, 987.77, 1174.66, 1567.98]),
  },
};

function getNoteSample({ timbre, frequencyHz, startSeconds }: Note, timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0) return 0;
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  const sample = timbre.overtones.reduce(
    (sum, { frequencyRatio, amplitude, decaySeconds }) =>
      sum + amplitude * Math.exp(-elapsedSeconds / decaySeconds) * Math.sin(phase * frequencyRatio),
    0,
  );
  return sample * Math.min(1, elapsedSeconds / timbre.attackSeconds);
}

function synthesizeSamples({ durationSeconds, peakAmplitude, notes }: Sound): number[] {
  const sampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (durationSeconds - timeSeconds) / FADE_OUT_SECONDS);
    return fadeGain * notes.reduce((sum, note) => sum + getNoteSample(note, timeSeconds), 0);
  });
  const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peakAmplitude) / maxAmplitude);
}

/** Encodes samples in the range -1 to 1 as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const headerBytes = 44;
  const bytesPerSample = 2;
  const dataBytes = samples.length * bytesPerSample;
  const wav = Buffer.alloc(headerBytes + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * bytesPerSample, 28);
  wav.writeUInt16LE(bytesPerSample, 32);
  wav.writeUInt16LE(bytesPerSample * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), headerBytes + index * bytesPerSample);
  });
  return wav;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(synthesizeSamples(sound)));
}
