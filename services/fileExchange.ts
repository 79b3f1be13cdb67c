export type PickedFile = {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
};

/** The system share sheet and document picker: the only ways in which data leaves or enters. */
export type FileExchange = {
  /** Shares a PNG file that view-shot captured. */
  shareImage(imageUri: string): Promise<void>;
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
};
