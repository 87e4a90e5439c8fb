import { onCall, onRequest } from 'firebase-functions/https';

import { emailSchema, type Language } from '../../core/schemas/fields';
import { createSignInToken, getOrCreateUser } from '../../functions/src/accounts/accounts';
import { resolveEmail } from '../../functions/src/accounts/resolveEmail';
import { createFunctions } from '../../functions/src/createFunctions';
import type { ServerParts } from '../../functions/src/server/parts';
import { runUnitOfWork } from '../../functions/src/store/runUnitOfWork';

export interface DevProfile {
  email: string;
  fullName: string;
  position?: string;
  language?: Language;
}

/** Signs in without a code. `profile` fills only a profile that is still empty. */
async function signInTestUser(parts: ServerParts, profile: DevProfile) {
  const { fullName, position = null, language = 'en' } = profile;
  const email = emailSchema.parse(profile.email);
  const user = await runUnitOfWork(parts, async (context) => {
    const record = await getOrCreateUser(context, await resolveEmail(context, email), language);
    if (!record.fullName) context.store.save('users', { ...record, fullName, position });
    return record;
  });
  return { userId: user.id, token: await createSignInToken(parts, user) };
}

/** The production functions, plus test logins and a trigger for the schedule. */
export function createDevFunctions(getParts: () => ServerParts) {
  const functions = createFunctions(getParts);
  return {
    ...functions,
    devSignIn: onCall<DevProfile>(({ data }) => signInTestUser(getParts(), data)),
    devRunSchedule: onRequest({ timeoutSeconds: 300 }, async (_request, response) => {
      await functions.runSchedule.run({ scheduleTime: new Date().toISOString() });
      response.status(204).end();
    }),
  };
}
