import * as v from 'valibot';
import passwordVectors from '../../server/testdata/vectors/password.json';
import usernameVectors from '../../server/testdata/vectors/username.json';
import { newPasswordSchema, usernameSchema } from './inputSchemas';

describe.each([
  ['newPasswordSchema', newPasswordSchema, passwordVectors],
  ['usernameSchema', usernameSchema, usernameVectors],
])('%s agrees with the server', (name, schema, vectors) => {
  test.each(vectors)('$description', ({ input, isValid }) => {
    expect(v.safeParse(schema, input).success).toBe(isValid);
  });
});
