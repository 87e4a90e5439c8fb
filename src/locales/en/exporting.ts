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
    copyTitle: 'Check a signed copy',
    introTitle: 'Is this what was signed?',
    introMessages: {
      documents:
        'Choose a PDF that you were sent, an original or a signed copy, to see who signed it and when.',
      copies:
        'Choose a signed copy or a certificate from Quillane to see who signed what, and when.',
    },
    features: {
      exact: {
        title: 'Exact to the byte',
        message: 'The smallest edit makes it a different file.',
      },
      local: { title: 'Never uploaded', message: 'Only the file’s hash leaves this device.' },
      documents: {
        title: 'Originals stay private',
        message: 'An original is compared only with documents that you may open.',
      },
      copies: { title: 'No account needed', message: 'Anyone who holds the file can check it.' },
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
        advice:
          'Nor is it a signed copy that Quillane issued. Even saving or printing a PDF again changes it. Ask the sender for the file as Quillane gave it, or to share the document with you.',
      },
      unknown_copy: {
        title: 'Not a copy that we issued',
        message:
          'This file has been changed since it was exported, or it is not a signed copy from Quillane.',
        advice:
          'Even saving or printing a PDF again changes it, and an original without its certificate cannot be checked here. Ask the sender for the signed copy as Quillane gave it.',
      },
      invalid_copy: {
        title: 'Cannot be confirmed',
        message:
          'Quillane issued this file, but the stored signatures or history now fail their check.',
        advice: 'Keep the file as it is. Ask the sender to open the document and choose Verify.',
      },
      zip: {
        title: 'This is a ZIP file, not a PDF',
        message: 'An archive or an office document cannot be checked.',
        advice: 'If it is an evidence pack, unpack it and choose certificate.pdf.',
      },
      not_pdf: {
        title: 'This is not a PDF',
        message: 'A photo or any other kind of file cannot be checked.',
        advice: 'Ask the sender for the PDF as Quillane gave it.',
      },
    },
    signedPages_one: '{{count}} signed page',
    signedPages_other: '{{count}} signed pages',
    workspace: 'Sent from the workspace',
    issuedAt: 'This file was issued',
    identityNote:
      'Quillane confirmed each signer’s e-mail address. Names, positions and the workspace’s name are as people entered them.',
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
