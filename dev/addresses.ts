export const PROJECT_ID = 'demo-quillane';
const REGION = 'us-central1';
export const HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 1025,
  mailInbox: 1080,
};

/** `portOffset` is added to every port, so that the tests' stack can run beside the developer's. */
export function getAddresses(portOffset: number) {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + portOffset]);
  const ports = Object.fromEntries(entries) as typeof DEFAULT_PORTS;
  return {
    portOffset,
    ports,
    appUrl: `http://${HOST}:${ports.app}`,
    authUrl: `http://${HOST}:${ports.auth}`,
    functionsUrl: `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}`,
    mailInboxUrl: `http://${HOST}:${ports.mailInbox}`,
  };
}
