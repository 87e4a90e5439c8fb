import { type App, getApps, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { DATABASE_SETTINGS } from '../../functions/src/store/databaseSettings';
import { PROJECT_ID } from '../addresses';
import { getEmulatorEnvironment } from './environment';

/** An Admin SDK app on the emulators. Each project id has a database of its own. */
export function getAdminApp(projectId = PROJECT_ID): App {
  Object.assign(process.env, getEmulatorEnvironment());
  const existing = getApps().find((app) => app.options.projectId === projectId);
  if (existing) return existing;
  const app = initializeApp({ projectId }, projectId === PROJECT_ID ? undefined : projectId);
  getFirestore(app).settings(DATABASE_SETTINGS);
  return app;
}

export function getAdminDb(projectId = PROJECT_ID): Firestore {
  return getFirestore(getAdminApp(projectId));
}
