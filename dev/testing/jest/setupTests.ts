import { afterAll, afterEach, jest } from '@jest/globals';
import { cleanup, configure } from '@testing-library/react-native/pure';

import { deleteTemporaryDirectories } from '@dev/node/temporaryDirectory';

import { closeDocumentReaders } from '../testDocumentReader';

jest.mock('@dev/documentReader/nodeDocumentReader', () => require('./sandboxAdapters'));
jest.mock('@dev/node/chromium', () => require('./sandboxAdapters'));

// A `findBy` query can be waiting for OCR.
configure({ asyncUtilTimeout: 60_000 });

// Precedes the library's own hook, which yields before it unmounts: a pending timer or page render
// would then update a component outside `act`.
afterEach(cleanup);
afterEach(closeDocumentReaders);
afterAll(deleteTemporaryDirectories);
