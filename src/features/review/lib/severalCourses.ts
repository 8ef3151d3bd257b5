import { isPassingScore } from '@/entities/staged/lib/fields';
import { type Staged, stagedTable } from '@/entities/staged/model';
import type { Runtime } from '@/shared/runtime/createRuntime';

/** A transcript or a bundle of certificates has no single title, date or hours, so all three fail. */
export function mayListSeveralCourses({ certificateId, fields }: Staged): boolean {
  const courseFields = fields === null ? [] : [fields.title, fields.completedOn, fields.hours];
  return certificateId !== null && !courseFields.some(({ score }) => isPassingScore(score));
}

/** Stages the stored file of `staged` again, with no fields, and returns the new item's id. */
export function stageNextCourse({ store }: Runtime, { certificateId, fileName }: Staged): string {
  return store.write(({ createUuid, database, nowMs }) => {
    const id = createUuid();
    database
      .insert(stagedTable)
      .values({ id, fileName, certificateId, status: 'ready', createdAt: nowMs })
      .run();
    return id;
  });
}
