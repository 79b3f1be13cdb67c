import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { PassThrough, type Readable } from 'node:stream';

import type { PixelBuffer } from '@/lib/pose/types';

type VideoFrame = { timeMs: number; buffer: PixelBuffer };

/** Larger videos are reduced to about the size of the frames that the phone's camera delivers. */
const MAX_SIDE = 640;
const FILTERS = [
  `scale='min(${MAX_SIDE},iw)':'min(${MAX_SIDE},ih)':force_original_aspect_ratio=decrease`,
  'format=rgba',
  'settb=1/1000',
  'showinfo=checksum=0',
];
/** Without this list, ffmpeg also renders text files and follows playlists. */
const CONTAINER_FORMATS = 'mov,matroska,avi,mpegts,mpeg,ogg,flv,asf,gif';
/** The line that `showinfo` logs for each frame: timestamp in milliseconds, width and height. */
const FRAME_INFO_PATTERN = /^\[Parsed_showinfo.* n: *\d+ pts: *(-?\d+) .* s:(\d+)x(\d+) /;

/** The returned function resolves to null when `stream` ends before `byteCount` more bytes. */
function createByteReader(stream: Readable): (byteCount: number) => Promise<ArrayBuffer | null> {
  // Node discards the unread output of a child process that has exited, unless it is piped.
  const chunkIterator: AsyncIterator<Buffer> = stream
    .pipe(new PassThrough())
    [Symbol.asyncIterator]();
  let unreadBytes: Buffer = Buffer.alloc(0);
  return async (byteCount) => {
    const bytes = new Uint8Array(byteCount);
    for (let offset = 0; offset < byteCount;) {
      if (unreadBytes.length === 0) {
        const chunk = await chunkIterator.next();
        if (chunk.done) return null;
        unreadBytes = chunk.value;
      }
      const copiedCount = unreadBytes.copy(bytes, offset);
      unreadBytes = unreadBytes.subarray(copiedCount);
      offset += copiedCount;
    }
    return bytes.buffer;
  };
}

/** Yields every frame upright, with its own timestamp, so a variable frame rate is kept. */
export async function* readVideoFrames(videoPath: string): AsyncGenerator<VideoFrame> {
  if (!existsSync(videoPath)) throw new Error(`No such video file: ${videoPath}`);

  const ffmpeg = spawn('ffmpeg', [
    ...['-nostdin', '-nostats', '-xerror', '-format_whitelist', CONTAINER_FORMATS],
    ...['-i', `file:${videoPath}`, '-map', '0:V:0', '-vf', FILTERS.join(',')],
    ...['-fps_mode', 'passthrough', '-autoscale', '0', '-f', 'rawvideo', 'pipe:1'],
  ]);
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('Cannot run ffmpeg. Install ffmpeg 5.1 or later and add it to PATH.');
  });
  const exit = once(ffmpeg, 'exit');
  const readBytes = createByteReader(ffmpeg.stdout);

  try {
    let frameCount = 0;
    for await (const line of createInterface({ input: ffmpeg.stderr })) {
      const match = FRAME_INFO_PATTERN.exec(line);
      if (!match) continue;
      const [timeMs, width, height] = match.slice(1).map(Number) as [number, number, number];
      const bytesPerRow = width * 4;
      const pixels = await readBytes(bytesPerRow * height);
      if (!pixels) break;
      frameCount++;
      const layout = { channelOrder: 'RGBA', rotationDegrees: 0, isMirrored: false } as const;
      yield { timeMs, buffer: { pixels, width, height, bytesPerRow, ...layout } };
    }
    const [exitCode] = await exit;
    if (exitCode !== 0 || frameCount === 0) {
      throw new Error(`Cannot decode ${videoPath}: it is not a video, or it is damaged.`);
    }
  } finally {
    ffmpeg.stdout.destroy();
    ffmpeg.kill();
  }
}
