import { screen, userEvent } from '@testing-library/react-native';

import { DocumentReaderError } from '@/shared/services/documentReader';

import { createPickedFile } from './createPickedFile';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

test('a tab opens its route', async () => {
  const { getPathname } = await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(getPathname()).toBe('/settings');
});

test('the document reader recognizes the text of a photo', async () => {
  const services = await createTestServices();
  const photo = await createPickedFile(services, 'dev/certificates/acceptance/smudged-date.jpg');

  const image = await services.documentReader.renderPhoto(photo.uri, 1200, 0.9);
  const { lines } = await services.documentReader.recognizeText(image.uri);

  expect(lines.map((line) => line.text).join('\n')).toMatch(/certificate/i);
});

test('the document reader rejects a damaged PDF with DocumentReaderError', async () => {
  const services = await createTestServices();
  const pdf = await createPickedFile(services, 'dev/certificates/acceptance/truncated.pdf');

  await expect(services.documentReader.getPageCount(pdf.uri)).rejects.toThrow(DocumentReaderError);
});
