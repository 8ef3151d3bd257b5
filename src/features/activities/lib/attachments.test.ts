import { beforeEach, describe, expect, it } from 'vitest';

import { selectActivity } from '@/entities/activity/lib/queries';
import { deleteExportFiles } from '@/features/export/lib/exportFiles';
import { addActivityWithCertificate } from '@dev/testing/addCertificate';
import { createPickedFile } from '@dev/testing/createPickedFile';
import { createActivityDraft } from '@dev/testing/factories';
import { createTestRuntime, type TestRuntime } from '@dev/testing/testRuntime';

import { attachCertificate, readAttachment, saveNewActivity } from './attachments';
import { shareCertificate } from './shareCertificate';

const CLEAN_PDF = 'acceptance/clean-1.pdf';

let runtime: TestRuntime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function readSample(fileName: string, currentCertificateId: null | string = null) {
  const file = await createPickedFile(runtime.services, `dev/certificates/${fileName}`);
  return readAttachment(runtime, file, currentCertificateId);
}

const getCertificateId = (activityId: string) =>
  selectActivity(runtime.store.database, activityId)?.certificateId;

describe('readAttachment', () => {
  it.each([
    ['acceptance/truncated.pdf', 'damaged'],
    ['manifest.json', 'unsupported'],
  ])('rejects %s as %s', async (fileName, reason) => {
    await expect(readSample(fileName)).rejects.toMatchObject({ reason });
  });

  it('warns about a locked PDF', async () => {
    expect((await readSample('counseling-user-password.pdf')).warning).toContain('password');
  });

  it('names the activity that already has the file', async () => {
    await saveNewActivity(
      runtime,
      createActivityDraft({ title: 'Sepsis' }),
      await readSample(CLEAN_PDF),
    );
    expect((await readSample(CLEAN_PDF)).warning).toBe(
      'This file is already the certificate of “Sepsis”.',
    );
  });

  it('rejects the activity’s current file', async () => {
    const id = await saveNewActivity(runtime, createActivityDraft(), await readSample(CLEAN_PDF));
    await expect(readSample(CLEAN_PDF, getCertificateId(id))).rejects.toMatchObject({
      reason: 'alreadyAttached',
    });
  });
});

describe('attachCertificate', () => {
  it('restores the replaced certificate on undo', async () => {
    const { activityId, certificate } = await addActivityWithCertificate(runtime, 'original');
    const undoAttachment = await attachCertificate(
      runtime,
      { id: activityId, certificateId: certificate.id },
      await readSample(CLEAN_PDF),
    );
    expect(getCertificateId(activityId)).not.toBe(certificate.id);

    runtime.store.write(undoAttachment);
    expect(getCertificateId(activityId)).toBe(certificate.id);
  });
});

describe('shareCertificate', () => {
  async function shareWithTitle(title: string) {
    const { certificate } = await addActivityWithCertificate(runtime, 'original');
    await shareCertificate(runtime.services, certificate, { title, completedOn: '2026-06-01' });
    return runtime.services.shareSheet.sharedFiles[0]?.uri ?? '';
  }

  it('names the copy after the activity, without path separators', async () => {
    expect(decodeURI(await shareWithTitle('HIV/AIDS: Women’s Care'))).toMatch(
      /\/2026-06-01 HIV AIDS Womens Care\.pdf$/,
    );
  });

  it('leaves no copy after the export cleanup', async () => {
    const uri = await shareWithTitle('Sepsis');
    await deleteExportFiles(runtime.services);
    await expect(runtime.services.fileStore.readBytes(uri)).rejects.toThrow();
  });
});
