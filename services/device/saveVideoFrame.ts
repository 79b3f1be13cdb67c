import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

const MAX_SIZE = { maxWidth: 480, maxHeight: 480 };
const JPEG_QUALITY = 0.75;
const LOAD_TIMEOUT_MS = 5000;

/** On iOS a player has no item until it is ready, and until then it yields no frames. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const settlePromise = (error?: Error): void => {
      clearTimeout(timer);
      subscription.remove();
      if (error) reject(error);
      else resolve();
    };
    const handleStatus = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status === 'readyToPlay') settlePromise();
      if (status === 'error') settlePromise(new Error('The video failed to load.'));
    };
    const timer = setTimeout(
      () => settlePromise(new Error(`The video did not load within ${LOAD_TIMEOUT_MS} ms.`)),
      LOAD_TIMEOUT_MS,
    );
    const subscription = player.addListener('statusChange', handleStatus);
    handleStatus(player);
  });
}

/** Writes the frame at `timeMs` to a JPEG file in the cache directory and returns its URI. */
export async function saveVideoFrame(videoUri: string, timeMs: number): Promise<string> {
  const player = createVideoPlayer(videoUri);
  const nativeObjects: { release(): void }[] = [player];
  try {
    player.audioMixingMode = 'mixWithOthers';
    await waitUntilReady(player);
    const [frame] = await player.generateThumbnailsAsync([timeMs / 1000], MAX_SIZE);
    if (!frame) throw new Error(`The video has no frame at ${timeMs} ms.`);
    const context = ImageManipulator.manipulate(frame);
    nativeObjects.push(frame, context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
