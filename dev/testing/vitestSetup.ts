import { afterAll } from 'vitest';

import { deleteTemporaryDirectories } from '@dev/node/temporaryDirectory';

afterAll(deleteTemporaryDirectories);
