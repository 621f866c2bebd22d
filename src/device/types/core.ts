export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  openSocket(url: string): WebSocket;
}

export interface Links {
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /**
   * Calls `listener` with the `sokuri://` URL that launched the app, and with each later one.
   * Text from the share sheet arrives as `sokuri://import?text=<encoded text>`.
   */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus =
  'undetermined' | 'granted' | 'limited' | 'denied' | 'unavailable';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export interface CoreServices {
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  network: Network;
  links: Links;
  clipboard: { readText(): Promise<string> };
  sharing: { shareText(text: string): Promise<void> };
  locale: {
    /** BCP 47 tags, the preferred one first. */
    getLanguageTags(): string[];
    getTimeZone(): string;
  };
}
