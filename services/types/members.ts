import type { LiveMessage } from '@/utils/liveMessages';

export interface Credentials {
  token: string;
  /** Identifies the member's own posts before the profile is loaded, and offline. */
  userId: string;
}

export interface TokenStorage {
  read: () => Promise<Credentials | null>;
  write: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
  /** The tokens of ended sessions that the server has yet to revoke. `clear` keeps them. */
  readPendingRevocations: () => Promise<string[]>;
  writePendingRevocations: (tokens: string[]) => Promise<void>;
}

export interface UploadOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Keeps the photos of drafts. They go by file name, because iOS moves the app's directory. */
export interface PhotoService {
  /** Opens the photo library. Resolves to the URIs of the selection, none if cancelled. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Stores a downscaled JPEG copy of `sourceUri`, and resolves to its file name. */
  importPhoto: (sourceUri: string) => Promise<string>;
  getUri: (fileName: string) => string;
  deletePhoto: (fileName: string) => void;
  /** Posts the multipart field `file`. Resolves for any HTTP status. */
  uploadPhoto: (
    fileName: string,
    options: UploadOptions,
  ) => Promise<{ status: number; body: string }>;
}

/** Each function returns the function that undoes it. */
export interface PushService {
  /** Receives messages while the app is in the foreground. */
  register: () => () => void;
  onMessage: (listener: (message: LiveMessage) => void) => () => void;
  /** Reports the end of an interruption. Messages sent during it are not replayed. */
  onReconnect: (listener: () => void) => () => void;
}
