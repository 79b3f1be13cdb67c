import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { PoseFrame } from '@/lib/pose/types';
import { countPunches } from '@/scripts/countPunches';

let frames: { upright: PoseFrame[]; fromSensor: PoseFrame[] };

beforeAll(() => {
  const args = ['--import', 'tsx', path.join(__dirname, 'runModelOnImage.ts')];
  frames = JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
});

test('the real model finds the left fist of the image in front of the chest', () => {
  const { left, right } = frames.upright.at(-1)!.pose!;
  expect(left.wrist.x).toBeGreaterThan(right.shoulder.x);
  expect(left.wrist.x).toBeLessThan(left.shoulder.x);
  expect(left.wrist.depth).toBeLessThan(left.shoulder.depth - 0.3);
});

test('an image of the zero pose arms the counter through the real model', () => {
  expect(countPunches(frames.upright)).toEqual({ armedAtMs: 1200, punches: [] });
});

test('a rotated, mirrored and padded BGRA buffer gives the same pose', () => {
  expect(frames.fromSensor[1].pose).not.toBeNull();
  expect(frames.fromSensor[1]).toEqual(frames.upright[1]);
});
