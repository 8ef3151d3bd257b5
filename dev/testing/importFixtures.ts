import { PDFDocument, StandardFonts } from 'pdf-lib';

import { selectActivities } from '@/entities/activity/lib/queries';
import { selectStagedItems } from '@/entities/staged/lib/queries';
import { importFiles } from '@/features/capture/lib/importFiles';
import { drainImportQueue } from '@/features/capture/lib/importQueue';
import type { CalendarDate } from '@/shared/lib/calendarDate';
import { formatDate } from '@/shared/lib/formatDate';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { PickedFile } from '@/shared/services/filePicker';
import { writeTemporaryFile } from '@dev/lib/writeTemporaryFile';

import { createPickedFile } from './createPickedFile';
import { addActivity } from './testRuntime';

export interface Course {
  title: string;
  completedOn?: CalendarDate;
}

/** Returns a one-page PDF of a 3 h general course, with every field in its text layer. */
export async function createCoursePdf({ completedOn = '2026-09-14', title }: Course) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const page = document.addPage([792, 612]);
  page.drawText('Certificate of Completion', { font, size: 26, x: 72, y: 520 });
  [
    'Participant: Jordan Example, RN',
    `Course title: ${title}`,
    'Provider: Harbor Health Institute',
    'Contact hours awarded: 3.0',
    `Completion date: ${formatDate(completedOn)}`,
  ].forEach((line, index) => page.drawText(line, { font, size: 14, x: 72, y: 450 - index * 40 }));
  return document.save();
}

export async function pickBytes({ services }: Runtime, name: string, bytes: Uint8Array) {
  return { name, uri: await writeTemporaryFile(services, name, bytes) };
}

export function pickCourses(runtime: Runtime, courses: Course[]): Promise<PickedFile[]> {
  return Promise.all(
    courses.map(async (course) =>
      pickBytes(runtime, 'certificate.pdf', await createCoursePdf(course)),
    ),
  );
}

export function pickAcceptanceFiles({ services }: Runtime, names: string[]): Promise<PickedFile[]> {
  return Promise.all(
    names.map((name) => createPickedFile(services, `dev/certificates/acceptance/${name}`)),
  );
}

/** Imports `files`, waits for the queue to drain, and returns their staged rows. */
export async function runImport(runtime: Runtime, files: PickedFile[]) {
  const ids = importFiles(runtime, files);
  await drainImportQueue(runtime);
  return selectStagedItems(runtime.store.database).filter((staged) => ids.includes(staged.id));
}

export function addManualActivities(runtime: Runtime, activityCount: number): string[] {
  return Array.from({ length: activityCount }, (_, index) =>
    addActivity(runtime, { title: `Manual entry ${index + 1}` }),
  );
}

/** Returns the titles of the activities that have a certificate, newest first. */
export function getImportedTitles({ store }: Runtime): string[] {
  return selectActivities(store.database)
    .filter((activity) => activity.certificateId !== null)
    .map((activity) => activity.title);
}

export function getStatuses({ store }: Runtime) {
  return selectStagedItems(store.database).map((staged) => staged.status);
}
