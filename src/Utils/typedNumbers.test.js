import * as v from 'valibot';
import vectors from '../../server/testdata/vectors/typed_input.json';
import { caseNumberSchema, emailSchema, phoneSchema } from './inputSchemas';

const SCHEMAS = {
  phone: phoneSchema,
  caseNumber: caseNumberSchema,
  email: emailSchema,
};

test.each(vectors)(
  'parses the $kind $input',
  ({ kind, input, expectedValue, expectedError }) => {
    const result = v.safeParse(SCHEMAS[kind], input, { abortPipeEarly: true });
    expect(result.success ? result.output : result.issues[0].message).toBe(
      expectedValue ?? expectedError,
    );
  },
);
