import { resolveEmail } from './resolveEmail';
import { areHashesEqual, completeSignIn, findUnexpiredCode, hashSecret } from './signInCodes';
import { assertThat } from '../../../core/errors';
import type { CallHandler } from '../server/context';

/** Attempts are not counted: 256 random bits cannot be guessed, and wrong tries must not lock the owner out. */
export const verifySignInLink: CallHandler<'verifySignInLink'> = async (context) => {
  const { linkToken } = context.input;
  const email = await resolveEmail(context, context.input.email);
  const storedCode = await findUnexpiredCode(context, email);
  assertThat(
    storedCode && areHashesEqual(storedCode.linkTokenHash, hashSecret(context, email, linkToken)),
    'sign_in_link_invalid',
  );
  return completeSignIn(context, email, storedCode);
};
