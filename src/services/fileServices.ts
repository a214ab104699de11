import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  | { status: 'picked'; photo: LocalPhoto }
  | { status: 'cancelled' | 'denied' | 'failed' };

/** Photos are temporary JPEG or PNG files of at most 2048 px. */
export interface PhotoService {
  /** Requests the camera permission when `source` needs it. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  cropPhoto(photo: LocalPhoto): Promise<PhotoResult>;
}

/** A persistent file is identified by its name, because iOS moves the app's directory on update. */
export interface FileService {
  persistFile(file: LocalFile, persistentName: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getPersistentUri(persistentName: string): Promise<string | null>;
  /** A missing file is not an error. */
  deletePersistentFile(persistentName: string): Promise<void>;
  /** Offers CSV and .xlsx files. Resolves to null when cancelled. */
  pickSpreadsheet(): Promise<LocalFile | null>;
  writeTemporaryFile(name: string, type: string, text: string): Promise<LocalFile>;
  /** Renders a mounted view to a temporary PNG. */
  captureView(view: RefObject<View | null>): Promise<LocalFile>;
  /** Returns the value that this platform's FormData accepts for `file`. */
  toFormDataPart(file: LocalFile): Promise<Blob>;
}

export interface SharedContent {
  message?: string;
  file?: LocalFile;
}

export interface ShareService {
  /** Resolves when the user shares or cancels. */
  openShareSheet(content: SharedContent): Promise<void>;
}
