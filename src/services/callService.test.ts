import { afterEach, expect, it, vi } from 'vitest';

import { callServer } from './callService';

vi.mock('./backend', async () => {
  const { initializeApp } = await import('firebase/app');
  const { getFunctions } = await import('firebase/functions');
  const functions = getFunctions(initializeApp({ projectId: 'demo-calls' }));
  return {
    getBackend: () => ({ functions, settings: { functionsUrl: 'http://127.0.0.1' } }),
    waitForIdToken: vi.fn(),
  };
});
vi.mock('./networkService', async () => {
  const { AppError } = await import('../../core/errors');
  return { createConnectionError: () => new AppError('connection_needed') };
});

const OWN_REFUSAL = {
  error: { status: 'RESOURCE_EXHAUSTED', details: { code: 'pdf_source_limit' } },
};

const fetchMock = vi.fn();
vi.stubGlobal('fetch', fetchMock);
afterEach(() => fetchMock.mockReset());

it.each([
  ["the platform's 429", 'server_busy', new Response('Rate exceeded.', { status: 429 })],
  ["the server's own 429", 'pdf_source_limit', Response.json(OWN_REFUSAL, { status: 429 })],
  ["a proxy's 502", 'connection_needed', new Response('Bad Gateway', { status: 502 })],
])('rejects %s as %s', async (_, code, response) => {
  fetchMock.mockResolvedValue(response);

  await expect(callServer('getFileUrl', { documentId: 'lease' })).rejects.toMatchObject({ code });
});
