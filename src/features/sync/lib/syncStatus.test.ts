import { expect, test } from 'vitest';

import { getSyncStatus } from './syncStatus';

test.each([
  [0, { label: 'Up to date', tone: 'success' }],
  [1, { label: '1 certificate missing', tone: 'warning' }],
])(
  'a finished sync that lacks %d certificates is %j',
  (missingCertificateCount, expectedStatus) => {
    const status = getSyncStatus(
      { syncState: 'upToDate', syncProblem: null, lastSyncAt: null, missingCertificateCount },
      'icloud',
      '2027-01-10',
    );

    expect(status).toMatchObject(expectedStatus);
  },
);
