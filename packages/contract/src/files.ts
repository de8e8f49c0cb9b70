import { problem } from './problems';

/** A file on its way to or from the server. */
export interface FileData {
  name: string;
  /** A media type. On an upload it is only what the sender claims. */
  type: string;
  bytes: Uint8Array;
}

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const fileTooLarge = problem('file_too_large', 413, 'File too large');
