import type { ReactNode } from 'react';

import type { Bytes } from './fileAccess';
import type { User } from '../../core/schemas/user';

export type KeyOwner = Pick<User, 'id' | 'email'>;

/** Replaces the owner's stored key. */
export type KeySaver = (secretKey: Bytes) => Promise<void>;

interface KeyPromptProps {
  /** Whether the next signature creates a key, rather than unlocking the stored one. */
  isNewKey: boolean;
  onSubmit: () => void;
  /** Called when the owner says that they can no longer unlock the stored key. */
  onDiscardKey: () => void;
}

/** Authenticates a key's owner, for the lifetime of one sheet. A null result means that they cancelled. */
export interface KeyPrompt {
  unlockKey(): Promise<Bytes | null>;
  /** The stored key is unaffected until the returned function is called. */
  authorizeNewKey(): Promise<KeySaver | null>;
  /** The part of the prompt that appears in the sheet, and not in a system dialog. */
  renderContent(props: KeyPromptProps): ReactNode;
}

/** Holds one signing key per user. Expected failures are `DeviceError`s. */
export interface KeyVault {
  getDeviceName(): string;
  /** Needs no unlock. Resolves to null only if no key is stored; a read error rejects. */
  getPublicKey(userId: string): Promise<string | null>;
  createPrompt(owner: KeyOwner): KeyPrompt;
  deleteKey(userId: string): Promise<void>;
}
