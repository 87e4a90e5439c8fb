import { z } from 'zod';

import { idSchema, sha256Schema } from './fields';
import { userSchema } from './user';

/** Maps an e-mail address, by its SHA-256, to a user id. */
const accountSchema = z.object({ id: sha256Schema, userId: idSchema });

export const accountCollections = { users: userSchema, accounts: accountSchema };
