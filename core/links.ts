/** The https link that opens a document in the phone app or in a browser. */
export function getDocumentLink(appUrl: string, documentId: string): string {
  return `${appUrl}/documents/${documentId}`;
}
