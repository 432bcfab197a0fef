import { getPaperlessBlocker } from './paperlessRules';

const PHONE = {
  number: '+15125550142',
  type: 'mobile',
  verified: true,
  smsOptIn: true,
};
const USER = { phones: [PHONE], email: 'a@example.org', emailVerified: false };
const CASES = [{ verified: true, role: 'self' }];
const PREFERENCE = { push: true, sms: true, email: true };

test('allows a user with an own case and texts', () => {
  expect(getPaperlessBlocker(USER, CASES, PREFERENCE)).toBeNull();
});

test.each([
  { verified: true, role: 'representative' },
  { verified: false, role: 'self' },
])('requires an own verified case, not %j', linkedCase => {
  expect(getPaperlessBlocker(USER, [linkedCase], PREFERENCE)).toBe('ownCase');
});

test.each([{ verified: false }, { smsOptIn: false }, { type: 'home' }])(
  'does not count a phone with %j',
  fields => {
    const user = { ...USER, phones: [{ ...PHONE, ...fields }] };
    expect(getPaperlessBlocker(user, CASES, PREFERENCE)).toBe('contact');
  },
);

test('counts neither push nor an unverified email', () => {
  expect(getPaperlessBlocker(USER, CASES, { ...PREFERENCE, sms: false })).toBe(
    'preference',
  );
});
