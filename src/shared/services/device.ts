import type { ComponentType } from 'react';
import type { Coordinate } from '../api/types';

export type Unsubscribe = () => void;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface PositionFix extends Coordinate {
  accuracyM: number;
  /** GPS course. Null when the receiver reports none. */
  courseDeg: number | null;
  speedMps: number | null;
  timestampMs: number;
}

export interface BackgroundNotification {
  title: string;
  body: string;
}

export interface LocationService {
  /** Reads the permission without prompting. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when no fix arrives within the timeout. */
  getCurrentPosition(): Promise<PositionFix>;
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
  /** Keeps `watchPosition` listeners supplied while the screen is locked. Rejects if the system refuses. */
  startBackgroundUpdates(notification: BackgroundNotification): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
  openSettings(): Promise<void>;
}

export interface ConnectivityService {
  /** Reports the current state, then each change. */
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface CompassService {
  /** Reports magnetic headings from 0 to 360. A device without a compass never calls the listener. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
}

export interface SpeechService {
  /** Interrupts any prompt in progress. */
  speak(text: string): void;
  stop(): void;
}

/** `baseName` is a file name without extension or path separator, of at least 3 characters. A cancelled dialog resolves. */
export interface DocumentService {
  sharePdf(document: { html: string; baseName: string }): Promise<void>;
  printHtml(document: { html: string; baseName: string }): Promise<void>;
  shareImages(images: { pngDataUri: string; baseName: string }[]): Promise<void>;
  shareGpx(document: { xml: string; baseName: string }): Promise<void>;
}

export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ScreenLockService {
  /** Keeps the screen on until the returned function is called. */
  preventLock(): Unsubscribe;
}

export interface WebPageProps {
  url: string;
  onLoadEnd: () => void;
  onError: () => void;
}

/** Shows an http or https page, and follows links to those schemes only. */
export type WebPageComponent = ComponentType<WebPageProps>;
