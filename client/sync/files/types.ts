import type { RawAnswer } from '@/common/api/http';

/** A file as a picker gives it. Its address may not outlive the moment. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** On web: the bytes, where they are at hand. */
  blob?: Blob;
}

/** A file in durable storage. */
export interface StoredFile {
  id: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent before the file, so that the server can judge them first. */
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface FileVault {
  keep(scope: string, id: string, file: PickedFile): Promise<void>;
  list(scope: string): Promise<string[]>;
  remove(scope: string, id: string): Promise<void>;
  read(scope: string, file: StoredFile): Promise<ArrayBuffer>;
  /** An address for a preview, to be closed when it leaves the screen. */
  open(scope: string, file: StoredFile): Promise<{ uri: string; close: () => void }>;
  upload(scope: string, file: StoredFile, request: UploadRequest): Promise<RawAnswer>;
}
