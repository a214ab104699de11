import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';
import type { FileService, PhotoService, ShareService } from './fileServices';
import type { LocationService, PermissionService } from './locationServices';
import type { CodeScannerProps, DateTimePickerProps, MapProps } from './nativeViews';
import type { PushService } from './PushService';
import type { Unsubscribe } from '../utils/emitter';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds one secret in the keychain. */
export interface TokenStorage {
  loadSecret(): Promise<string | null>;
  saveSecret(secret: string): Promise<void>;
  clearSecret(): Promise<void>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(closeCode?: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface NetworkService {
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Reports the current status and then each change. An unknown status counts as online. */
  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LinkService {
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Resolves to the deep link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReportService {
  reportError(error: unknown): void;
  addBreadcrumb(category: 'navigation' | 'http', message: string): void;
}

export type HapticKind = 'success' | 'error' | 'selection';

/** Everything that the app needs from the phone. The entry point hands it to `App`. */
export interface DeviceServices {
  configuration: { apiUrl: string; appVersion: string };
  createUuid(): string;
  hideSplashScreen(): void;
  /** Applies the in-app choice to what the system draws: keyboard, pickers and navigation bar. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  clipboard: { copyText(text: string): void };
  crashReports: CrashReportService;
  files: FileService;
  haptics: { playFeedback(kind: HapticKind): void };
  keyValueStorage: KeyValueStorage;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  permissions: PermissionService;
  photos: PhotoService;
  push: PushService;
  share: ShareService;
  tokenStorage: TokenStorage;
  views: {
    CodeScanner: ComponentType<CodeScannerProps>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    PinMap: ComponentType<MapProps>;
  };
}
