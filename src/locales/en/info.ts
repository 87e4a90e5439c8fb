export const info = {
  help: {
    title: 'Help',
    groups: { documents: 'Documents', signing: 'Signing', account: 'Account and team' },
    topics: {
      send: {
        question: 'How do I send a document?',
        answer:
          'Choose New document, then upload a PDF or scan paper. In the phone app you can also share a PDF to Quillane from another app. Several PDFs become separate documents with the same route. Add the people who must approve and sign it, set a deadline if you need one, and press Send. You can follow it in the Inbox, under “Sent by me”.',
      },
      roles: {
        question: 'Who does what on a route?',
        answer:
          'A coordinator approves the document or returns it for changes. A signer signs it or declines it, which is final. An observer only reads. In a sequential step people act one after another; in a parallel step they act in any order.',
      },
      stuck: {
        question: 'What if a document is stuck?',
        answer:
          'Its route shows who has it. As its initiator, you can remind them once a day, change the deadline, or recall the document, change its file or route, and send it again. With a deadline, reminders go out 24 hours before it, when it arrives, and then once a day. Without one, they go out after three days, and then weekly.',
      },
      savedRoutes: {
        question: 'Can I reuse a route?',
        answer:
          'Yes. Save it under a name in the route editor, for yourself or as a team route. For your next document of the same kind, the route that you used last is offered first.',
      },
      files: {
        question: 'Which files can I upload?',
        answer:
          'PDFs of up to 25 MB and {{limits.filePages}} pages, and scans of up to {{limits.scanPages}} pages. A PDF that needs a password is refused, because signers could not read it.',
      },
      changes: {
        question: 'How do I see what changed, or find a word?',
        answer:
          'When a document comes back with a new file, press Compare above the page to see the words that were removed and added. To find a word, press the magnifier under the page. Both read text only, so they cannot see into a scan.',
      },
      search: {
        question: 'How do I find an old document?',
        answer:
          'In Search, type a word or a number from its title or counterparty, or filter by kind, status, and the date created or signed. “Excel” saves all the results as a register, and “Download all” saves their signed copies.',
      },
      government: {
        question: 'Does Quillane file with authorities?',
        answer:
          'No. You submit a government document yourself. Quillane tracks the filing: the authority, date, reference number, receipt and outcome.',
      },
      sign: {
        question: 'What happens when I sign?',
        answer:
          'Your device checks that the file is unchanged, then signs its hash with a key that only this device holds. You unlock the key with your face, fingerprint or passcode. A browser that cannot do this asks for the passphrase that you chose.',
      },
      batch: {
        question: 'Can I sign many documents at once?',
        answer:
          'Yes. Under “Needs my action”, press Select and choose up to {{limits.batchDocuments}} documents to approve or sign with one confirmation. Each file is still checked, and gets its own signature.',
      },
      lostDevice: {
        question: 'What if I lose my phone or passphrase?',
        answer:
          'For a lost device, open Account, then My devices, and revoke its key. That also signs it out. If it has no key, choose “Sign out everywhere” under Security and data. For a passphrase, press “Forgot your passphrase?” when you next sign. Either way you get a new key, and your earlier signatures stay valid.',
      },
      marks: {
        question: 'Where does my signature appear?',
        answer:
          'On the signed copy, in the box that the initiator chose under “Place signatures” in the route editor, where a pinch or a double tap zooms the page. With or without a box, every page names the signers. To draw your signature, open Account, then My signature. Without a drawing, your name stands for it.',
      },
      proof: {
        question: 'How do I prove a signature to others?',
        answer:
          'Export the signed copy or the evidence pack from a signed document. The copy is a sealed PDF with a certificate, and anyone can check it at the address printed there, with no account. The pack lets anyone check each signature with standard tools, without Quillane.',
      },
      fileChanged: {
        question: 'Why does it say that the file changed?',
        answer:
          'The file no longer matches the hash taken when it was uploaded, so nobody can approve or sign it, and the failure goes into the history. The initiator is told, and can recall the document and upload the file again.',
      },
      code: {
        question: 'Why has my code not arrived?',
        answer:
          'Check the address and your spam folder. You can ask again after 30 seconds, up to 5 times an hour, and only the latest code works. After 10 wrong codes, use the link in the e-mail.',
      },
      invite: {
        question: 'How do I add colleagues?',
        answer:
          'An admin opens Account, then Members, and invites them by e-mail. They sign in with that address and accept the invitation.',
      },
      guests: {
        question: 'How does another company sign?',
        answer:
          'An admin types their address when adding a signer or coordinator, which makes them a guest. At their turn they get a link that opens in any browser. They see that document, its route and your message, but no comments, history or other documents. They can ask for changes without declining.',
      },
      away: {
        question: 'What if someone is away, or leaves?',
        answer:
          'Before a holiday, choose “Away until…” under Account and name a deputy. For one document, choose “Pass my turn” in its menu. When someone leaves, an admin chooses under Members who takes over their documents.',
      },
      access: {
        question: 'Who can see my documents?',
        answer:
          'A draft is yours alone. Once it is sent, members of the workspace see its title, counterparty, status and who is on it, unless you turn on Confidential in its menu. Only you, the people on its route and those it is shared with can open it. Others who see it can request access. Admins have no extra access, but if you leave, they choose who takes over what you sent.',
      },
      offline: {
        question: 'Can I work offline?',
        answer:
          'Lists that you have opened stay readable. Searching, opening a document and every change need a connection.',
      },
    },
  },
  about: {
    title: 'About',
    summary:
      'Approval routes and electronic signatures for a team’s contracts, invoices and statements.',
    version: 'Version {{version}}',
    topics: {
      keys: {
        title: 'Only you hold your key',
        text: 'Each of your devices makes its own Ed25519 signing key. The private half never reaches the server.',
      },
      proof: {
        title: 'Proof that travels',
        text: 'A signature is bound to the exact bytes of the file. Each entry in a document’s history is linked to the one before it, so a change shows. Both can be checked without Quillane.',
      },
      limits: {
        title: 'What Quillane is not',
        text: 'Its signatures are not qualified electronic signatures. It confirms a signer’s e-mail address, not their identity papers. Whether that is enough for a document depends on the law and your agreements.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Quillane collects what it needs to route and sign your documents. It shows no advertising and has no analytics or tracking.',
    topics: {
      contact: {
        title: 'Contact information',
        text: 'Your e-mail address and name, and your position and phone number if you give them, are linked to your account. So is your device’s time zone, for the times in e-mail. Members of your workspaces see your name, position, e-mail address and any absence that you set, but not your phone number.',
      },
      details: {
        title: 'Banking and company details',
        text: 'These are optional. No colleague or workspace admin can see them. They never appear in e-mail, on a certificate, in a crash report or in the offline lists.',
      },
      documents: {
        title: 'Documents and history',
        text: 'The server stores your files, routes and comments. Each action on a document, and each time you open it, is recorded with your name and the time. Everyone who may open that document, except a guest, can read this history. A guest sees the names, positions and decisions of the people on its route. Once the document is signed, each of them can export what they see, with your name and position, and pass it on.',
      },
      signatures: {
        title: 'Signatures and devices',
        text: 'The server stores your signatures, your drawing if you make one, and each device’s name and public key. A signature keeps your name, position, e-mail address and drawing as they were, and whoever holds the signed copy sees them. Where push notifications are set up, it also stores the device’s push token. Your private key, passphrase, fingerprint and face are never sent to it.',
      },
      device: {
        title: 'On this device',
        text: 'The app keeps your sign-in, settings and signing key, and a copy of your personal details and lists for offline reading. Signing out erases that copy. The camera and the photos that you pick are used only for a scan, which is processed on the device. A phone keeps an unfinished scan until you save it, discard it or sign out.',
      },
      crashes: {
        title: 'Crash reports',
        text: 'When the app fails, it sends Bugsnag the type of error, its place in the code, the app’s version and technical details of the device. A report holds no document, title, name or e-mail address.',
      },
      processors: {
        title: 'Where your data is kept',
        text: 'Data is kept in Google Firebase by the organisation that runs this service, whose technical staff can access it. It is encrypted in transit and at rest, but not end to end. E-mail, which can quote titles, names and reasons, goes through that organisation’s mail server. Google and Bugsnag see your IP address, and the server keeps a hash of it to limit abuse: for a few days, or for as long as a workspace that you created exists.',
      },
      rights: {
        title: 'Your choices',
        text: 'Under Account, in Security and data, you can export your data, sign out everywhere or delete your account. Your signatures, public keys, comments and history on sent documents stay, so that those documents remain verifiable. An admin can give the documents that you sent, and your team routes, to a colleague.',
      },
    },
  },
};
