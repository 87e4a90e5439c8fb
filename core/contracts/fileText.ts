import { z } from 'zod';

import { defineContract } from './defineContract';
import { allowAbsent, idSchema, sha256Schema } from '../schemas/fields';

const documentId = idSchema;
const round = z.int().positive();

export const fileTextContracts = {
  /** A GET of `url` gives a `FileText`. `round` is absent for the document's current file. */
  getTextUrl: defineContract(
    'query',
    { documentId, round: allowAbsent(round) },
    z.object({ url: z.string(), sha256: sha256Schema }),
  ),
  /** A GET of `url` gives the `TextComparison` of the earlier `round` with the file `sha256`, sent last. */
  getComparisonUrl: defineContract(
    'query',
    { documentId, round },
    z.object({ url: z.string(), sha256: sha256Schema }),
  ),
};
