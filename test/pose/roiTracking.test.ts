import { createRoiTracking, getNextRoi, updateRoiTracking } from '@/lib/pose/roiTracking';
import type { Detection, Roi } from '@/lib/pose/types';
import { createPoseSequence } from '@/test/support/poseSequences';

const FRAME_SIZE = { width: 360, height: 640 };
const USER_ROI = { centerX: 180, centerY: 340, size: 450 };
const SIDE_ROI = { centerX: 50, centerY: 340, size: 300 };

const standingFrames = createPoseSequence().stand(3000);
const punchingFrames = createPoseSequence().punchAlternately(8);

function isSearch(roi: Roi) {
  return roi.centerY === FRAME_SIZE.height / 2;
}

/** Locks on `lockedRoi`, whose subject moves as in `frames`. Every search finds `searchResult`. */
function runTracking(lockedRoi: Roi, frames: typeof standingFrames, searchResult: Roi | null) {
  const detect = (roi: Roi | null, index: number): Detection | null =>
    roi && { roi, pose: frames[index].pose! };
  let tracking = updateRoiTracking(createRoiTracking(), detect(lockedRoi, 0), FRAME_SIZE, 0);
  let searchCount = 0;
  frames.forEach(({ timeMs }, index) => {
    const roi = getNextRoi(tracking, FRAME_SIZE);
    if (isSearch(roi)) searchCount++;
    const detection = detect(isSearch(roi) ? searchResult : roi, index);
    tracking = updateRoiTracking(tracking, detection, FRAME_SIZE, timeMs);
  });
  return { roi: tracking.lock?.roi, searchCount };
}

test('alternates between the whole frame and its centre square while nobody is found', () => {
  let tracking = createRoiTracking();
  const sizes = [0, 33, 67].map((timeMs) => {
    const { size } = getNextRoi(tracking, FRAME_SIZE);
    tracking = updateRoiTracking(tracking, null, FRAME_SIZE, timeMs);
    return size;
  });
  expect(sizes).toEqual([640, 360, 640]);
});

test('moves the ROI part of the way towards a subject that has moved', () => {
  const pose = standingFrames[0].pose!;
  const locked = updateRoiTracking(createRoiTracking(), { pose, roi: USER_ROI }, FRAME_SIZE, 0);
  const moved = { pose, roi: { ...USER_ROI, centerX: 280 } };
  const tracking = updateRoiTracking(locked, moved, FRAME_SIZE, 100);
  expect(getNextRoi(tracking, FRAME_SIZE).centerX).toBeCloseTo(243.2, 1);
});

test('leaves a motionless object for the user', () => {
  expect(runTracking(SIDE_ROI, standingFrames, USER_ROI).roi).toEqual(USER_ROI);
});

test('leaves a moving person at the side for the user', () => {
  expect(runTracking(SIDE_ROI, punchingFrames, USER_ROI).roi).toEqual(USER_ROI);
});

test('stays on a motionless user when a search finds a bystander', () => {
  expect(runTracking(USER_ROI, standingFrames, SIDE_ROI).roi).toEqual(USER_ROI);
});

test('stays on a motionless user when a search finds nobody', () => {
  expect(runTracking(USER_ROI, standingFrames, null).roi).toEqual(USER_ROI);
});

test('spends no frame on a search while the user punches', () => {
  expect(runTracking(USER_ROI, punchingFrames, SIDE_ROI).searchCount).toBe(0);
});
