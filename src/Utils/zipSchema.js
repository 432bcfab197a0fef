import * as v from 'valibot';
import { removeSeparators, requiredTextSchema } from './inputSchemas';

/** Accepts a ZIP or a ZIP+4, and outputs its first five digits. */
export const zipSchema = v.pipe(
  requiredTextSchema,
  v.transform(removeSeparators),
  v.regex(/^\d{5}(\d{4})?$/, 'invalid_zip'),
  v.transform(digits => digits.slice(0, 5)),
);
