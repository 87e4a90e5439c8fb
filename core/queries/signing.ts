import type { QuerySpec } from './querySpec';

export function querySigningKeys({ userId }: { userId: string }): QuerySpec<'signingKeys'> {
  return { collection: 'signingKeys', filters: [['userId', '==', userId]] };
}
