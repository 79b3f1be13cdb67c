export const CLIP_DIRECTORY_NAME = 'clips';

/** A file is named after the clip's id and never after its label, which the user types. */
export function getClipFileUri(clipId: string): string {
  return `${CLIP_DIRECTORY_NAME}/${clipId}.mp4`;
}
