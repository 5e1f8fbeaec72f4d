import type { CalendarDate } from '@kilowage/core';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

/** Holds one secret: the serialized tokens of the current sign-in session. Any call can reject. */
export interface TokenStorage {
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onCancel(): void;
}

export interface TextFile {
  fileName: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface HtmlDocument {
  fileName: string;
  html: string;
}

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
  /** Deletes the copy of the last shared or picked file. Absent where no copy is kept. */
  deleteTemporaryFile?(): void;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type Unsubscribe = () => void;

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface HttpConfig {
  baseUrl: string;
  timeoutMs: number;
  /** The transport. Defaults to the one that axios selects for the platform. */
  adapter?: AxiosAdapter;
}

/** Everything that the app takes from the device. Each entry point builds its own. */
export interface PlatformServices {
  tokenStorage: TokenStorage;
  /** Mounted while the picker is open; it presents itself and calls exactly one callback. */
  DatePicker: ComponentType<DatePickerProps>;
  files: FileService;
  openDatabase(): Promise<SqlConnection>;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  generateUuid(): string;
  http: HttpConfig;
}
