import { expect, it, vi } from 'vitest';

import { functions } from '.';
import { FUNCTION_OPTIONS } from './functionOptions';

vi.mock('../../../firebase.json', () => ({ default: { firestore: { database: 'restored' } } }));

const NEW_PROJECT_CPU_QUOTA = 20;
const SMTP_CONNECTION_LIMIT = 3;

/** What `firebase deploy` reads of each function. */
const endpoints = Object.entries(functions).map(([name, { __endpoint }]) => {
  const endpoint = JSON.parse(JSON.stringify(__endpoint));
  return {
    name,
    cpu: endpoint.cpu ?? Infinity,
    maxInstances: endpoint.maxInstances ?? Infinity,
    secrets: endpoint.secretEnvironmentVariables?.map(({ key }) => key) ?? [],
    database: endpoint.eventTrigger?.eventFilters?.database,
  };
});

it('all instances together fit the CPU quota of a new project', () => {
  const cpuCount = endpoints.reduce((sum, { cpu, maxInstances }) => sum + cpu * maxInstances, 0);
  expect(cpuCount).toBeLessThan(NEW_PROJECT_CPU_QUOTA);
});

it('at most three instances can connect to the mail server', () => {
  const senders = endpoints.filter(({ secrets }) => secrets.includes('SMTP_PASSWORD'));
  const instanceCount = senders.reduce((sum, { maxInstances }) => sum + maxInstances, 0);
  expect(instanceCount).toBeLessThanOrEqual(SMTP_CONNECTION_LIMIT);
});

it.each(endpoints)('$name is deployed with exactly its declared secrets', ({ name, secrets }) => {
  expect(secrets).toEqual(FUNCTION_OPTIONS[name]?.secrets ?? []);
});

it('the connectivity probe is a function of its own, so that no transfer holds its slots', () => {
  expect(endpoints.map(({ name }) => name)).toContain('health');
});

it('every trigger listens to the database that firebase.json names', () => {
  const databases = new Set(endpoints.flatMap(({ database }) => database ?? []));
  expect([...databases]).toEqual(['restored']);
});
