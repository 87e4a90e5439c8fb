export const workspaces = {
  title: 'Workspaces',
  section: 'Choose a workspace',
  current: '{{role}} · open now',
  accessEnded: 'You are no longer a member of the workspace that you had open.',
  role: 'Role',
  roles: { admin: 'Admin', member: 'Member', guest: 'Guest' },
  roleHints: {
    member:
      'A colleague. Sends, approves and signs documents. Sees every member and folder, and the title of every sent document that is not confidential.',
    admin: 'Also manages members. Has no extra access to documents.',
    guest:
      'Someone from another company. Sees only a document that reaches them to sign or approve, and who is on its route: no comments, history, folders or members.',
  },
  empty: {
    title: 'Start a workspace',
    text: 'A workspace holds your team’s documents. To join one that exists, ask its admin to invite {{email}}. The invitation will appear here.',
  },
  create: {
    action: 'Create workspace',
    title: 'New workspace',
    message: 'You will be its admin, and can invite colleagues.',
    name: 'Workspace name',
    placeholder: 'Your company or team',
    submit: 'Create',
  },
  invitation: {
    section: 'Invitations',
    waiting_one: '{{count}} invitation is waiting',
    waiting_other: '{{count}} invitations are waiting',
    as: {
      member: '{{inviterName}} invites you to join as a member.',
      admin: '{{inviterName}} invites you to join as an admin.',
      guest: 'You are invited as a guest, to sign or approve the documents that they send you.',
    },
    accept: 'Accept',
    acceptLabel: 'Accept the invitation to {{workspaceName}}',
    decline: 'Decline',
    declineLabel: 'Decline the invitation to {{workspaceName}}',
    declineQuestion: 'Decline this invitation?',
    declineMessage:
      'To join {{workspaceName}} later, you will need a new invitation. Any document there that needs you goes back to its sender.',
    declineConfirm: 'Decline invitation',
    declined: 'Invitation declined',
  },
  leave: {
    action: 'Leave workspace',
    question: 'Leave {{workspaceName}}?',
    message:
      'You lose access at once, and your drafts here are deleted. Documents that still need you go back to their initiators. To return, you need a new invitation.',
    guestMessage:
      'You lose these documents for good, so save your signed copies first. Any that still need you go back to their senders.',
  },
  members: {
    title: 'Members',
    summary: 'Invite people and set roles',
    filters: { colleagues: 'Colleagues', admins: 'Admins', invited: 'Invited', guests: 'Guests' },
    guestNotJoined: 'Has not opened a document yet',
    mailProblem: {
      refused: 'The mail server refused this address',
      delayed: 'E-mail is waiting for the daily limit',
    },
    invitedBy: 'Invited by {{inviterName}}',
    invitedOn: 'Invited on {{date}}. No answer yet.',
    changeRole: 'Change role',
    roleChanged: 'Role changed',
    emptyTitle: 'Nobody found',
    emptyMessage: 'Try another name or filter, or invite someone.',
    adminOnlyTitle: 'Only admins manage members',
    adminOnlyMessage: 'To add or remove someone, ask an admin of this workspace.',
  },
  invite: {
    action: 'Invite someone',
    hint: 'They join by signing in with this address.',
    submit: 'Send invitation',
    resend: 'Send the invitation again',
    sent: '{{email}} is invited',
    guestHint: 'They get no e-mail until a document reaches them.',
    addGuest: 'Add guest',
    guestAdded: '{{email}} is added as a guest',
  },
  removal: {
    active: {
      action: 'Remove from workspace',
      question: 'Remove {{fullName}}?',
      message:
        'They lose access at once, and their drafts are deleted. Documents that still need them go back to their initiators. What they have sent or signed stays.',
      confirm: 'Remove member',
      done: 'Member removed',
    },
    invited: {
      action: 'Revoke invitation',
      question: 'Revoke the invitation to {{fullName}}?',
      message:
        'They will no longer be able to join, and documents that need them go back to their initiators. You can invite them again at any time.',
      confirm: 'Revoke',
      done: 'Invitation revoked',
    },
    guest: {
      action: 'Remove from workspace',
      question: 'Remove the guest {{fullName}}?',
      message:
        'They lose their documents for good. Any that still need them go back to their initiators. What they have signed stays valid.',
      confirm: 'Remove guest',
      done: 'Guest removed',
    },
    awaitingCopy:
      'This guest has not yet saved their signed copy of a document. After the removal they cannot.',
  },
};
