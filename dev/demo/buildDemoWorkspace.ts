import { addDays } from 'date-fns/addDays';

import { CONTRACT_DOCUMENTS } from './contractDocuments';
import { DEMO_FOLDERS, type DemoDocument, type DemoEvent, type DemoUserKey } from './demoDocument';
import { MANAGING_DIRECTOR_DRAWING } from './demoDrawing';
import { DEMO_USERS } from './demoUsers';
import { FINANCE_DOCUMENTS } from './financeDocuments';
import type { RoutePlan } from '../../core/schemas/route';
import { type ServerHandle, UserClient } from '../client/UserClient';

type Clients = Record<DemoUserKey, UserClient>;

const WORKSPACE_AGE_HOURS = 30 * 24;
const DEADLINE_HOUR = 18;

/** Plays the demo's history through the real calls. `setClock` moves the server's clock into the past. */
export async function buildDemoWorkspace(
  server: ServerHandle,
  setClock: (hoursAgo: number) => void,
  emailPrefix: string,
): Promise<void> {
  setClock(WORKSPACE_AGE_HOURS);
  const clients = await signInDemoUsers(server, emailPrefix);
  const { accountant: admin, guest, ...colleagues } = clients;
  const { workspaceId } = await admin.call('createWorkspace', { name: 'Harbourline' });
  for (const colleague of Object.values(colleagues)) await admin.addMember(workspaceId, colleague);
  await admin.addGuest(workspaceId, guest);
  // The app writes a drawing to the user's record directly, so there is no call for it.
  await server.db
    .collection('users')
    .doc(clients.managingDirector.userId)
    .update({ drawing: MANAGING_DIRECTOR_DRAWING });

  const folderIds = new Map<string, string>();
  for (const { name, parent } of DEMO_FOLDERS) {
    const parentId = parent && folderIds.get(parent);
    const { folderId } = await admin.call('createFolder', { workspaceId, name, parentId });
    folderIds.set(name, folderId);
  }

  for (const document of [...CONTRACT_DOCUMENTS, ...FINANCE_DOCUMENTS]) {
    const { title, kind, counterparty, isConfidential, folder, events } = document;
    setClock(events[0].hoursAgo);
    const details = {
      workspaceId,
      title,
      kind,
      counterparty,
      isConfidential,
      folderId: folderIds.get(folder),
    };
    const { documentId } = await clients[events[0].by].call('createDraft', details);
    for (const event of events) {
      setClock(event.hoursAgo);
      await playEvent(clients, document, documentId, event);
    }
  }
}

/** `emailPrefix` gives a further copy of the demo its own accounts. */
export async function signInDemoUsers(server: ServerHandle, emailPrefix: string): Promise<Clients> {
  const entries = await Promise.all(
    Object.entries(DEMO_USERS).map(async ([key, profile]) => [
      key,
      await UserClient.signIn(server, { ...profile, email: `${emailPrefix}${profile.email}` }),
    ]),
  );
  return Object.fromEntries(entries) as Clients;
}

async function playEvent(
  clients: Clients,
  document: DemoDocument,
  documentId: string,
  event: DemoEvent,
): Promise<unknown> {
  const client = clients[event.by];
  switch (event.action) {
    case 'upload':
      return client.uploadFile(documentId, await event.createPdf(), `${document.title}.pdf`);
    case 'send':
      return client.call('sendDocument', {
        documentId,
        message: document.message,
        ...createPlan(clients, document),
      });
    case 'comment':
      return client.call('addComment', { documentId, text: event.text, page: event.page });
    case 'share':
      return client.call('shareDocument', { documentId, userId: clients[event.with].userId });
    case 'nudge':
      return client.call('nudgeDocument', { documentId });
    case 'complete':
      return client.call('completeDocument', { documentId });
    default:
      return client.act(documentId, event.action, event.comment);
  }
}

function createPlan(clients: Clients, { route, placements, deadlineInDays }: DemoDocument) {
  const steps: RoutePlan = route.map((roles) => {
    const participants = Object.entries(roles).map(([key, role]) => ({
      userId: clients[key as DemoUserKey].userId,
      role,
      placement: placements?.[key as DemoUserKey],
    }));
    return { mode: participants.length > 1 ? 'parallel' : 'sequential', participants };
  });
  if (deadlineInDays === undefined) return { steps };
  return { steps, deadline: addDays(Date.now(), deadlineInDays).setHours(DEADLINE_HOUR, 0, 0, 0) };
}
