import { expect, test } from 'vitest';

import { DocumentReaderError } from '@/shared/services/documentReader';

import { createDeviceDocumentReader } from './documentReader';

function createFailingReader(code: string) {
  const rejectCall = () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
  return createDeviceDocumentReader({
    getPageCount: rejectCall,
    readPage: rejectCall,
    renderPage: rejectCall,
    renderPhoto: rejectCall,
    recognizeText: rejectCall,
  });
}

test.each([
  ['ERR_DOCUMENT_LOCKED', 'locked'],
  ['ERR_DOCUMENT_DAMAGED', 'damaged'],
])('every call maps %s to the reason %s', async (code, reason) => {
  const reader = createFailingReader(code);
  const results = await Promise.allSettled([
    reader.getPageCount('file:///a.pdf'),
    reader.readPageLines('file:///a.pdf', 0),
    reader.renderPage('file:///a.pdf', 0, 2200),
    reader.renderPhoto('file:///a.heic', 2200, 0.9),
    reader.recognizeText('file:///a.jpg'),
  ]);

  for (const result of results) {
    expect(result).toMatchObject({ reason: { name: 'DocumentReaderError', reason } });
  }
});

test('an unrelated failure is not reported as a damaged file', async () => {
  const result = createFailingReader('ERR_UNEXPECTED').renderPage('file:///a.pdf', 0, 2200);

  await expect(result).rejects.not.toBeInstanceOf(DocumentReaderError);
});
