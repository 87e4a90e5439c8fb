export const exporting = {
  title: 'Export',
  formats: {
    'signed-copy': {
      title: 'Signed copy',
      audience: 'PDF, for a counterparty',
      description:
        'The document with a certificate of who signed and when, sealed so that any change shows.',
      fileName: '{{title}} (signed)',
    },
    evidence: {
      title: 'Evidence pack',
      audience: 'ZIP, for an auditor or a court',
      description:
        'The original, the certificate, the signatures and the full history, with the steps to verify them without Quillane.',
      fileName: '{{title}} (evidence)',
    },
  },
  preparing: 'Checking and sealing…',
  ready: 'Exported',
  auditNote: 'Each export is recorded in the document’s history.',
  fileChanged:
    'The stored file no longer matches the one that was signed, so it cannot be exported. This is recorded in the history.',
  check: {
    title: 'Check a file',
    introTitle: 'Is this what was signed?',
    introMessage:
      'Choose a PDF that you were sent, an original or a signed copy, to see who signed it and when.',
    features: {
      exact: {
        title: 'Exact to the byte',
        message: 'The smallest edit makes it a different file.',
      },
      local: { title: 'Never uploaded', message: 'Only the file’s hash leaves this device.' },
      private: {
        title: 'Only your documents',
        message: 'It is compared with those that you may open.',
      },
    },
    pick: 'Choose a PDF',
    drop: 'Drop the file to check it',
    pickAnother: 'Check another file',
    hashLabel: 'SHA-256, computed on this device',
    verdicts: {
      signed: {
        title: 'This is what was signed',
        message: 'The file is unchanged, and every signature is valid.',
      },
      in_progress: {
        title: 'Not fully signed yet',
        message: 'This is the file under review. It still waits for signatures.',
      },
      interrupted: {
        title: 'Signing was stopped',
        message: 'This file was sent for signing, but the document was returned or declined.',
      },
      earlier_round: {
        title: 'From an earlier round',
        message:
          'The document was sent again afterwards. Signatures from this round no longer count.',
      },
      invalid: {
        title: 'Cannot be confirmed',
        message:
          'The file belongs to this document, but its signatures or history fail their check. Open the document and choose Verify.',
      },
      unknown: {
        title: 'No match',
        message:
          'None of the documents that you may open was sent or signed with exactly this file.',
      },
    },
    unknownAdvice:
      'Even saving or printing a PDF again changes it. Ask the sender for the file as Quillane gave it, or to share the document with you.',
    fileKinds: {
      original: 'Original',
      'signed-copy': 'Signed copy',
      certificate: 'Certificate alone',
    },
    round: 'Round {{round}}',
    signatureCount_one: '{{count}} signature',
    signatureCount_other: '{{count}} signatures',
    openDocument: 'Open document',
    openDocumentLabel: 'Open document: {{title}}',
    hasMore: 'More documents use this same file. Only the most recent are shown.',
  },
};
