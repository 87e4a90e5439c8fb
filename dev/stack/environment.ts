import { getAddresses, HOST, PROJECT_ID } from '../addresses';

/** The addresses of the stack that this process belongs to. */
export function getStackAddresses() {
  return getAddresses(Number(process.env.QUILLANE_PORT_OFFSET ?? 0));
}

/** The variables that point the Admin SDK at the emulators and keep it off the network. */
export function getEmulatorEnvironment() {
  const { ports } = getStackAddresses();
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
