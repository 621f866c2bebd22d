import type { HttpClient } from '../services/httpClient';
import type { Schemas } from '../services/types';
import type { RecordStore } from '../sync/RecordStore';
import type { Synchronizer } from '../sync/Synchronizer';
import { createRequiredContext } from '../utils/createRequiredContext';

export const [HttpClientContext, useHttpClient] =
  createRequiredContext<HttpClient>('HttpClientContext');

export interface StoredSession extends Readonly<Schemas['Session']> {
  /** Milliseconds since the epoch. */
  issuedAt: number;
}

export interface Auth {
  session: StoredSession | null;
  /** Stores a new or renewed session. */
  saveSession(session: Schemas['Session']): Promise<void>;
  clearSession(): Promise<void>;
}

export const [AuthContext, useAuth] =
  createRequiredContext<Auth>('AuthContext');

/**
 * `expired`: the server refused the token, and unsynced work is kept for the user's next sign-in.
 * `requested`: the user signed out or deleted their data, and nothing of theirs stays on the device.
 */
export type SignOutReason = 'expired' | 'requested';

export type SignOutListener = (reason: SignOutReason) => Promise<void>;

export interface UserScope {
  userId: string;
  session: StoredSession;
  recordStore: RecordStore;
  synchronizer: Synchronizer;
  signOutListeners: Set<SignOutListener>;
  signOut(reason: SignOutReason): Promise<void>;
}

export const [UserScopeContext, useUserScope] =
  createRequiredContext<UserScope>('UserScopeContext');

interface SharedText {
  nextText: string | undefined;
  removeText(text: string): Promise<void>;
}

export const [SharedTextContext, useSharedText] =
  createRequiredContext<SharedText>('SharedTextContext');
