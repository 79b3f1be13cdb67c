import { getSkeletonGeometry } from '@/app/session/skeletonGeometry';
import { createPoseSequence } from '@/test/support/poseSequences';

const [{ pose, width }] = createPoseSequence({ position: { x: 100, y: 240 } }).stand();

test('the rear camera draws a wrist where the model found it', () => {
  const { wrists } = getSkeletonGeometry(pose, width, false);
  expect(wrists.L).toEqual({ x: pose.left.wrist.x, y: pose.left.wrist.y });
});

test('the front camera draws a wrist at its mirrored position', () => {
  const { wrists } = getSkeletonGeometry(pose, width, true);
  expect(wrists.L).toEqual({ x: width - pose.left.wrist.x, y: pose.left.wrist.y });
});
