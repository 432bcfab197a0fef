import { getDisplayStatus, getRenewal, hasAmount } from './cases';

const activeCase = {
  program: 'SNAP',
  status: 'active',
  certEndDate: '2027-03-31',
  renewalStatus: 'not_due',
};

test.each([
  ['2027-01-29', 'not_due'],
  ['2027-01-30', 'due'],
  ['2027-03-31', 'due'],
  ['2027-04-01', 'overdue'],
])('on %s the renewal of a cached case is %s', (today, expectedStatus) => {
  expect(getRenewal(activeCase, today).status).toBe(expectedStatus);
});

test('a submitted renewal is never overdue', () => {
  expect(
    getRenewal({ ...activeCase, renewalStatus: 'submitted' }, '2027-04-01')
      .status,
  ).toBe('submitted');
});

test.each(['closed', 'denied'])('a %s case has no renewal', status => {
  expect(getRenewal({ ...activeCase, status }, '2027-03-01')).toBeNull();
});

test("days left count to the agency's earlier due date", () => {
  expect(
    getRenewal({ ...activeCase, renewalDueDate: '2027-03-15' }, '2027-03-01')
      .daysLeft,
  ).toBe(14);
});

test('an active case past its end date displays as overdue', () => {
  expect(getDisplayStatus({ ...activeCase, certEndDate: '2020-01-31' })).toBe(
    'renewal_overdue',
  );
});

test.each(['MEDICAID', 'CHIP'])(
  '%s has no amount even if the agency supplies 0',
  program => {
    expect(hasAmount({ ...activeCase, program, benefitAmountCents: 0 })).toBe(
      false,
    );
  },
);
