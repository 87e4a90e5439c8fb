import {
  decryptKey,
  encodePassphrase,
  type EncryptedKey,
  encryptWithPasskey,
  encryptWithPassphrase,
} from './keyEncryption';
import { createKeyForms, submitForm } from './keyForms';
import { readEncryptedKey, writeEncryptedKey } from './keyStorage';
import { NewKeyFields } from './NewKeyFields';
import { createPasskey, evaluatePrf, isPasskeySupported, type Passkey } from './passkey';
import { StoredKeyFields } from './StoredKeyFields';
import { DeviceError } from '../../DeviceError';
import type { Bytes } from '../../fileAccess';
import type { KeyOwner, KeyPrompt, KeySaver } from '../../keyVault';

/** Protects a new key with a passkey where one can supply a secret, and with a passphrase elsewhere. */
export function createKeyPrompt(owner: KeyOwner): KeyPrompt {
  const { unlockForm, newKeyForm } = createKeyForms();
  // A retry reuses the passkey, so that the owner's passkey list gets one entry.
  let unusedPasskey: Passkey | null = null;

  async function unlockWithPasskey(encryptedKey: EncryptedKey, credentialId: string) {
    const prfOutput = await evaluatePrf(credentialId);
    const secretKey = prfOutput && (await decryptKey(encryptedKey, prfOutput));
    if (!secretKey) throw new DeviceError('signing.errors.keyUnreadable');
    return secretKey;
  }

  async function unlockWithPassphrase(encryptedKey: EncryptedKey): Promise<Bytes | null> {
    const values = await submitForm(unlockForm);
    if (!values) return null;
    const secretKey = await decryptKey(encryptedKey, encodePassphrase(values.passphrase));
    if (!secretKey)
      unlockForm.setError('passphrase', { message: 'passphraseWrong' }, { shouldFocus: true });
    return secretKey;
  }

  async function authorizeWithPasskey(): Promise<KeySaver> {
    const passkey = unusedPasskey ?? (await createPasskey(owner.email));
    if (!passkey) {
      newKeyForm.setValue('isPasskeyRejected', true);
      throw new DeviceError('signing.errors.passkeyUnsupported');
    }
    unusedPasskey = passkey;
    return async (secretKey) => {
      writeEncryptedKey(owner.id, await encryptWithPasskey(secretKey, passkey));
      unusedPasskey = null;
    };
  }

  async function authorizeWithPassphrase(): Promise<KeySaver | null> {
    const values = await submitForm(newKeyForm);
    if (!values) return null;
    const { passphrase } = values;
    return async (secretKey) => {
      writeEncryptedKey(owner.id, await encryptWithPassphrase(secretKey, passphrase));
      // If the signature then fails to send, Retry unlocks the key that was just stored.
      unlockForm.reset({ passphrase });
    };
  }

  return {
    async unlockKey() {
      const encryptedKey = await readEncryptedKey(owner.id);
      if (!encryptedKey) throw new DeviceError('signing.errors.keyUnreadable');
      return 'credentialId' in encryptedKey
        ? unlockWithPasskey(encryptedKey, encryptedKey.credentialId)
        : unlockWithPassphrase(encryptedKey);
    },

    async authorizeNewKey() {
      const usesPasskey =
        !newKeyForm.getValues('isPasskeyRejected') && (await isPasskeySupported());
      return usesPasskey ? authorizeWithPasskey() : authorizeWithPassphrase();
    },

    renderContent: ({ isNewKey, onSubmit, onDiscardKey }) =>
      isNewKey ? (
        <NewKeyFields formControl={newKeyForm} onSubmit={onSubmit} />
      ) : (
        <StoredKeyFields
          userId={owner.id}
          formControl={unlockForm}
          onSubmit={onSubmit}
          onDiscardKey={onDiscardKey}
        />
      ),
  };
}
