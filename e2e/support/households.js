import { HOUSEHOLDS } from '../../dev/fixtures/households';
import { getDate } from './test';

// The fixed households without their fixed ids, which parallel tests could not share.
export const copyCases = household =>
  household.cases.map(record => ({
    ...record,
    caseNumber: undefined,
    members: undefined,
    letters: record.letters?.map(letter => ({
      ...letter,
      id: crypto.randomUUID(),
    })),
    webUploads: record.webUploads?.map(upload => ({
      ...upload,
      id: crypto.randomUUID(),
    })),
  }));

export const createRepresentedHousehold = (backend, representative) =>
  backend.createHousehold({
    holder: { ...HOUSEHOLDS.ernesto.holder, personId: crypto.randomUUID() },
    representative,
    cases: [
      { program: 'MEDICAID', status: 'active', certEndDate: getDate(233) },
    ],
  });
