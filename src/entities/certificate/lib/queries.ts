import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/services/database';

import { type Certificate, certificateTable } from '../model';

export function selectCertificate(database: Database, id: string): Certificate | null {
  return database.select().from(certificateTable).where(eq(certificateTable.id, id)).get() ?? null;
}

export function selectCertificates(database: Database): Certificate[] {
  return database.select().from(certificateTable).all();
}
