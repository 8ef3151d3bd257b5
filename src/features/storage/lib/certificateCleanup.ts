import { and, eq, inArray, lte, notExists } from 'drizzle-orm';

import { activityTable } from '@/entities/activity/model';
import { CERTIFICATE_DIRECTORY } from '@/entities/certificate/lib/contentAddress';
import { deleteUnusedThumbnails } from '@/entities/certificate/lib/thumbnails';
import { certificateTable } from '@/entities/certificate/model';
import { getCertificateFileQueue } from '@/entities/certificate/service';
import { stagedTable } from '@/entities/staged/model';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Database } from '@/shared/services/database';

function isUnusedCertificate(database: Database, nowMs: number) {
  const activityReferences = database
    .select({ id: activityTable.id })
    .from(activityTable)
    .where(eq(activityTable.certificateId, certificateTable.id));
  const queueReferences = database
    .select({ id: stagedTable.id })
    .from(stagedTable)
    .where(
      and(
        eq(stagedTable.certificateId, certificateTable.id),
        inArray(stagedTable.status, ['parsing', 'ready', 'failed']),
      ),
    );
  return and(
    lte(certificateTable.retainUntil, nowMs),
    notExists(activityReferences),
    notExists(queueReferences),
  );
}

function deleteUnusedRows({ services, store }: Runtime): void {
  const isUnused = isUnusedCertificate(store.database, services.clock.getTimeMs());
  // The read comes first because every write, even one that changes nothing, reruns the queries.
  if (store.database.select().from(certificateTable).where(isUnused).limit(1).get()) {
    store.write(({ database }) => void database.delete(certificateTable).where(isUnused).run());
  }
}

async function deleteFilesWithoutRow({ services, store }: Runtime): Promise<void> {
  const { documents } = services.fileStore;
  const storedPaths = await documents.listFiles(CERTIFICATE_DIRECTORY);
  const rows = store.database
    .select({ localPath: certificateTable.localPath })
    .from(certificateTable)
    .all();
  const usedPaths = new Set(rows.map((row) => row.localPath));
  for (const path of storedPaths.filter((storedPath) => !usedPaths.has(storedPath))) {
    await documents.deleteFile(path);
  }
}

/**
 * Deletes each certificate that nothing refers to, and its thumbnail, once its Undo has expired, and
 * each file that an interrupted write left behind. Rows go first, so an interruption never leaves a
 * row without its file.
 */
export function deleteUnusedCertificates(runtime: Runtime): Promise<void> {
  return getCertificateFileQueue(runtime)(async () => {
    deleteUnusedRows(runtime);
    await deleteFilesWithoutRow(runtime);
    await deleteUnusedThumbnails(runtime);
  });
}
