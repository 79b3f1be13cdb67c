import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const clipSchema = z.object({
  id: z.string(),
  group: z.string(),
  /** Null allows either outcome. */
  expectsArming: z.boolean().nullable(),
  toleranceMs: z.number(),
  /** The moment of full extension of each punch that must be counted. */
  punches: z.array(z.object({ timeMs: z.number(), side: z.enum(['L', 'R']) })),
  ignoredIntervals: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
});

export type ClipLabels = z.infer<typeof clipSchema>;
export type CorpusClip = ClipLabels & { videoPath: string };

function parseManifest(manifestPath: string): ClipLabels[] {
  try {
    return z.array(clipSchema).parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Invalid manifest ${manifestPath}: ${cause}`);
  }
}

/** Reads a directory that holds `manifest.json` and one `<id>.mp4` for each of its entries. */
export function readCorpus(directory: string): CorpusClip[] {
  const manifestPath = path.join(directory, 'manifest.json');
  if (!existsSync(manifestPath)) throw new Error(`No manifest.json in ${directory}`);
  return parseManifest(manifestPath).map((labels) => {
    const videoPath = path.join(directory, `${labels.id}.mp4`);
    if (!existsSync(videoPath)) throw new Error(`No such video file: ${videoPath}`);
    return { ...labels, videoPath };
  });
}
