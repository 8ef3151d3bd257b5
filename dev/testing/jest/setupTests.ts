import { afterAll, afterEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

import { deleteTemporaryDirectories } from '@dev/node/temporaryDirectory';

import { closeDocumentReaders } from '../testDocumentReader';

jest.mock('@dev/documentReader/nodeDocumentReader', () => require('./sandboxAdapters'));
jest.mock('@dev/node/chromium', () => require('./sandboxAdapters'));

// A `findBy` query can be waiting for OCR.
configure({ asyncUtilTimeout: 60_000 });

afterEach(closeDocumentReaders);
afterAll(deleteTemporaryDirectories);
