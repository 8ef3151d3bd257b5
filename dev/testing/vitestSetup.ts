import { afterAll, afterEach } from 'vitest';

import { deleteTemporaryDirectories } from '@dev/node/temporaryDirectory';

import { closeDocumentReaders } from './testDocumentReader';

afterEach(closeDocumentReaders);
afterAll(deleteTemporaryDirectories);
