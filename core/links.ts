import { emailSchema, idSchema } from './schemas/fields';

/** Whom a link was mailed to. It lets a guest or an invited person go straight to the document. */
export interface LinkRecipient {
  workspaceId: string;
  email: string;
}

/** The https link that opens a document in the phone app or in a browser. */
export function getDocumentLink(appUrl: string, documentId: string): string {
  return `${appUrl}/documents/${documentId}`;
}

/** The page on which anyone checks a signed copy, with no account. */
export function getCopyCheckLink(appUrl: string): string {
  return `${appUrl}/check-copy`;
}

export function getMembersLink(appUrl: string): string {
  return `${appUrl}/members`;
}

/** It grants no access. A browser does not send the fragment, so the address stays out of access logs. */
export function getRecipientLink(
  appUrl: string,
  documentId: string,
  { workspaceId, email }: LinkRecipient,
): string {
  return `${getDocumentLink(appUrl, documentId)}#${new URLSearchParams({ workspaceId, email })}`;
}

export function parseLinkRecipient(link: string): LinkRecipient | null {
  const params = new URLSearchParams(link.split('#')[1]);
  const workspaceId = idSchema.safeParse(params.get('workspaceId')).data;
  const email = emailSchema.safeParse(params.get('email')).data;
  return workspaceId && email ? { workspaceId, email } : null;
}
