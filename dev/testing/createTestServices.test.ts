import { strFromU8 } from 'fflate';
import { expect, test } from 'vitest';

import { createPickedFile } from './createPickedFile';
import { createRemoteDirectory, createTestServices } from './createTestServices';

test('prints HTML to a PDF that the document reader reads', async () => {
  const { documentReader, pdfPrinter } = await createTestServices();

  const uri = await pdfPrinter.printHtml('<p>Transcript</p><script>document.write("x")</script>');

  const { lines } = await documentReader.readPageLines(uri, 0);
  expect(lines.map((line) => line.text)).toEqual(['Transcript']);
});

test('copies a picked file into the cache', async () => {
  const services = await createTestServices();

  const { uri } = await createPickedFile(services, 'dev/certificates/acceptance/clean-1.pdf');

  expect(strFromU8(await services.fileStore.readByteRange(uri, 1, 3))).toBe('PDF');
});

test('devices with one remote directory receive each other’s snapshots', async () => {
  const remoteDirectory = createRemoteDirectory();
  const firstDevice = await createTestServices({ remoteDirectory });
  const secondDevice = await createTestServices({ remoteDirectory });
  const snapshot = { id: '1-a', bytes: Uint8Array.of(1) };

  await firstDevice.syncStore.pushSnapshot(snapshot);

  expect(await secondDevice.syncStore.pullSnapshots(['1-a'])).toEqual([snapshot]);
});

test('billing is unreachable while offline', async () => {
  const { billing, networkMonitor } = await createTestServices();

  networkMonitor.setOnline(false);

  await expect(billing.getOffers()).rejects.toMatchObject({ reason: 'unreachable' });
});
