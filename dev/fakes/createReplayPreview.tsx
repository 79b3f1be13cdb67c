import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PoseFrame } from '@/lib/pose/types';
import type { Camera, CameraPreviewProps } from '@/services/camera';

import type { Recording } from '../recordings/recordings';

const POLL_INTERVAL_MS = 16;
const HELD_FRAME_INTERVAL_MS = 33;
const MAX_VIDEO_DRIFT_MS = 120;

/** Past the end of a recording, its last frame repeats, as its last picture stays on screen. */
function getFrame(frames: PoseFrame[], frameIndex: number): PoseFrame {
  const lastIndex = frames.length - 1;
  const frame = frames[Math.min(frameIndex, lastIndex)];
  if (!frame) throw new Error('The recording has no frames.');
  const heldMs = Math.max(0, frameIndex - lastIndex) * HELD_FRAME_INTERVAL_MS;
  return { ...frame, timeMs: frame.timeMs + heldMs };
}

/** A camera preview that plays a recording's video and emits its landmarks in real time. */
export function createReplayPreview(
  { video, frames }: Recording,
  emitFrame: (frame: PoseFrame, ageMs: number) => void,
): Camera['Preview'] {
  return function ReplayPreview({ facing, isActive }: CameraPreviewProps): ReactElement {
    const player = useVideoPlayer(video, (newPlayer) => {
      newPlayer.muted = true;
    });
    const nextFrameIndex = useRef(0);

    useEffect(() => {
      if (!isActive) return;
      const originMs = performance.now() - getFrame(frames, nextFrameIndex.current).timeMs;

      function followRecording(): void {
        const positionMs = performance.now() - originMs;
        let frame = getFrame(frames, nextFrameIndex.current);
        while (frame.timeMs <= positionMs) {
          emitFrame(frame, positionMs - frame.timeMs);
          frame = getFrame(frames, ++nextFrameIndex.current);
        }
        if (player.status !== 'readyToPlay' || nextFrameIndex.current >= frames.length) return;
        const driftMs = positionMs - player.currentTime * 1000;
        if (Math.abs(driftMs) > MAX_VIDEO_DRIFT_MS) player.seekBy(driftMs / 1000);
        if (!player.playing) player.play();
      }

      const timer = setInterval(followRecording, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isActive, player]);

    useEffect(() => {
      if (!isActive) player.pause();
    }, [isActive, player]);

    return (
      <View style={[styles.fill, facing === 'front' && styles.mirrored]}>
        <VideoView
          player={player}
          contentFit="cover"
          nativeControls={false}
          surfaceType="textureView"
          style={styles.fill}
        />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
