import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { Coordinates } from '@/domain/park';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

/**
 * Every `path` is relative to the app's data directory. A write creates missing parent directories
 * and rejects with `StorageFullError` when the disk is full.
 */
export interface FileStorage {
  /** Resolves `path` against the data directory's current location. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Returns the names of the direct children of `directoryPath`; empty when it is missing. */
  listNames(directoryPath: string): Promise<string[]>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Moves a file made by `PdfPrinter` to `path`. */
  moveTemporaryFile(temporaryUri: string, path: string): Promise<void>;
  removeTemporaryFile(temporaryUri: string): Promise<void>;
  /** Removes everything that `PdfPrinter` and the other services left in the cache. */
  clearTemporaryFiles(): Promise<void>;
}

export interface PdfPrinter {
  /** Resolves with the URI of a temporary PDF. Rejects with `StorageFullError` on a full disk. */
  printToFile(html: string): Promise<string>;
  /** Opens a stored PDF in the system's own preview. Cancellation resolves. */
  openSystemPreview(uri: string): Promise<void>;
}

export interface PdfViewerProps {
  uri: string;
  width: number;
  height: number;
  backgroundColor: string;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}

export interface Sharing {
  /** Resolves alike on success and cancellation. A call made while a sheet is open is ignored. */
  shareFile(uri: string, mimeType: 'application/pdf' | 'image/png'): Promise<void>;
}

export interface ImageCapture {
  /** Resolves with a base64 PNG of the mounted view, scaled to `pixelSize`. */
  capturePng(
    viewRef: RefObject<View | null>,
    pixelSize: { width: number; height: number },
  ): Promise<string>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change; returns the unsubscriber. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export interface PostalAreaLookup {
  /** `prefix` has three upper-case characters. Rejects with `PostalLookupError`. */
  getCentre(prefix: string): Promise<Coordinates>;
}

export interface MailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
  attachmentUri?: string;
}

export interface Mail {
  /** Opens a draft. `opened` does not mean sent: the platforms do not report that reliably. */
  composeMessage(message: MailMessage): Promise<'opened' | 'unavailable'>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  /** Never throws. */
  playConfirmation(): void;
}

export interface Links {
  /** Opens `url` in the user's browser. */
  openUrl(url: string): Promise<void>;
}

/** Mounted to ask for one date: an inline calendar on iOS, the system's dialog on Android. */
export interface DatePickerProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onSelect: (date: Date) => void;
  onCancel: () => void;
}

export interface Services {
  /** Returns the same connection on every successful call. */
  openDatabase(): Promise<SqlConnection>;
  createId(): string;
  hideSplashScreen(): void;
  files: FileStorage;
  pdfPrinter: PdfPrinter;
  /** May throw while mounting; render it inside an error boundary. */
  PdfViewer: ComponentType<PdfViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  sharing: Sharing;
  imageCapture: ImageCapture;
  connectivity: Connectivity;
  postalAreaLookup: PostalAreaLookup;
  mail: Mail;
  clipboard: Clipboard;
  haptics: Haptics;
  links: Links;
}
