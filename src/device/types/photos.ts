import type { ComponentType, Ref } from 'react';

import type { Permission } from './core';

export interface DownscaleOptions {
  /** The length of the longer side, in pixels. */
  maxSide: number;
}

/** `uri` names a temporary file, which the system may delete at any time. */
export type PickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface CameraHandle {
  /** Returns the URI of an upright temporary JPEG. */
  capturePhoto(options: DownscaleOptions): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onError(): void;
}

export interface StoredFile {
  path: string;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Paths are relative to the store's root, which iOS moves when the app is updated. A write creates its directory. */
export interface FileStore {
  moveFile(sourceUri: string, path: string): Promise<StoredFile>;
  writeFile(path: string, content: Blob): Promise<StoredFile>;
  /** A URI that an Image can show, or null if the file does not exist. */
  findUri(path: string): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, path: string): Promise<void>;
  listFiles(directory: string): Promise<StoredFile[]>;
  /** Deletes a file or a whole directory, if it exists. */
  deletePath(path: string): Promise<void>;
}

export interface PhotoServices {
  camera: {
    permission: Permission;
    /** The viewfinder, which fills its parent. */
    View: ComponentType<CameraViewProps>;
  };
  photoPicker: {
    permission: Permission;
    pickPhoto(options: DownscaleOptions): Promise<PickResult>;
  };
  /** Kept until the app deletes them. */
  photoFiles: FileStore;
  /** The system may delete them when storage is low. */
  cachedPhotoFiles: FileStore;
}
