import type { ComponentType } from 'react';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** A file on this device that has been picked or scanned. */
export interface LocalFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Bytes>;
  /** Sends the raw bytes by PUT. Resolves for every HTTP status, and rejects if no response arrives. */
  upload(url: string, options: TransferOptions): Promise<{ status: number; body: string }>;
  /** Deletes the app's temporary copy, if it made one. */
  release(): void;
}

/** Files that reach the app from outside, of any type and size. The receiver must release them. */
export type IncomingFiles = [LocalFile, ...LocalFile[]];

export interface DropOverlayProps {
  title: string;
  message: string;
}

export interface SavableFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

/** Saves without a question, replaces no file, and keeps no reference to the bytes. */
export type SaveInDirectory = (file: SavableFile) => Promise<void>;

export interface FileAccess {
  /** Resolves to no files if the user cancels. */
  pickPdfs(options: { isMultiple: boolean }): Promise<LocalFile[]>;
  createPdf(name: string, bytes: Bytes): LocalFile;
  /** Hands the file to the user. Resolves to false if they cancel, or if the system does not report the outcome. */
  saveFile(file: SavableFile): Promise<boolean>;
  /** Where `withSaveDirectory` saves: a directory that the user picks, or the browser's downloads. */
  saveDirectory: 'picked' | 'downloads';
  /** Runs `work`, which saves any number of files. Skips it if the user cancels the picker. */
  withSaveDirectory(work: (saveFile: SaveInDirectory) => Promise<void>): Promise<void>;
  /** Present where the app keeps copies of files on the device. */
  deleteTemporaryFiles?(): void;
  /** Present where files can arrive without the picker. Returns the function that unsubscribes. */
  subscribeToIncomingFiles?: (onFiles: (files: IncomingFiles) => void) => () => void;
  /** Present where incoming files wait until the app subscribes to them. Reports that some are waiting. */
  subscribeToQueuedFiles?: (onQueued: () => void) => () => void;
  /** Present where files can be dropped on the window. */
  DropOverlay?: ComponentType<DropOverlayProps>;
}
