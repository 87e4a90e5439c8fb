import type { AccessFixture } from './accessFixture';

/** Valid examples of the records that a client creates, all owned by the initiator, by path. */
export function createClientRecords({ initiator: { userId }, workspaceId, steps }: AccessFixture) {
  const id = `${userId}_own`;
  return {
    bank: {
      path: `users/${userId}/private/bank`,
      record: {
        userId,
        bankName: 'Bank',
        accountNumber: '4'.repeat(20),
        bankCode: '044525225',
        updatedAt: 1,
      },
    },
    company: {
      path: `users/${userId}/private/company`,
      record: { userId, legalName: 'Firm', taxId: '7707083893', address: 'Street 1', updatedAt: 1 },
    },
    pushToken: {
      path: `pushTokens/${id}`,
      record: { id, userId, token: 'token', platform: 'ios' },
    },
    savedRoute: {
      path: `savedRoutes/${id}`,
      record: { id, userId, workspaceId, name: 'Invoices', kind: 'invoice', steps, usedAt: 1 },
    },
    teamRoute: {
      path: `savedRoutes/${id}_team`,
      record: {
        id: `${id}_team`,
        userId,
        workspaceId,
        name: 'Contracts',
        kind: 'contract',
        steps,
        isShared: true,
        usedAt: 1,
      },
    },
  };
}
