import type { DocumentKind } from '@water/core';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { FileReply } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import type { SupplierRow } from '../suppliers/tables';
import { supplierDocuments } from './tables';

type DocumentRow = typeof supplierDocuments.$inferSelect;
export type Paper = Pick<DocumentRow, 'kind' | 'stage' | 'uploadedAt'>;

function documentsAt(
  supplierId: string,
  stage: Paper['stage'],
  kinds?: DocumentKind[],
): SQL | undefined {
  return and(
    eq(supplierDocuments.supplierId, supplierId),
    eq(supplierDocuments.stage, stage),
    kinds && inArray(supplierDocuments.kind, kinds),
  );
}

export function listPapers(db: Db, supplierId: string): Promise<Paper[]> {
  const { kind, stage, uploadedAt } = supplierDocuments;
  return db
    .select({ kind, stage, uploadedAt })
    .from(supplierDocuments)
    .where(eq(supplierDocuments.supplierId, supplierId))
    .orderBy(kind, stage);
}

export function requestedKinds(papers: Paper[]): DocumentKind[] {
  return papers.filter(({ stage }) => stage === 'requested').map(({ kind }) => kind);
}

export async function readPhoto(
  db: Db,
  supplierId: string,
  kind: DocumentKind,
  stage: Paper['stage'],
): Promise<FileReply> {
  const [photo] = await db
    .select()
    .from(supplierDocuments)
    .where(documentsAt(supplierId, stage, [kind]));
  return found(photo, 'photo');
}

export async function isStored(
  db: Db,
  { supplierId, stage, kind, content }: DocumentRow,
): Promise<boolean> {
  const isSame = and(
    documentsAt(supplierId, stage, [kind]),
    eq(supplierDocuments.content, content),
  );
  return (await db.$count(supplierDocuments, isSame)) > 0;
}

export async function storePhoto(db: Db, row: DocumentRow): Promise<void> {
  await dropPhotos(db, row.supplierId, row.stage, [row.kind]);
  await db.insert(supplierDocuments).values(row);
}

/** All at that stage, unless `kinds` names some. */
export async function dropPhotos(
  db: Db,
  supplierId: string,
  stage: Paper['stage'],
  kinds?: DocumentKind[],
): Promise<void> {
  await db.delete(supplierDocuments).where(documentsAt(supplierId, stage, kinds));
}

export async function promotePhotos(
  db: Db,
  supplierId: string,
  kinds: DocumentKind[],
): Promise<void> {
  await dropPhotos(db, supplierId, 'current', kinds);
  await db
    .update(supplierDocuments)
    .set({ stage: 'current' })
    .where(documentsAt(supplierId, 'requested', kinds));
}

/** An owner may upload a report's photo and then give no report. */
export async function dropUnusedLabPhoto(
  db: Db,
  { id, labReport }: Pick<SupplierRow, 'id' | 'labReport'>,
): Promise<void> {
  if (labReport === null) await dropPhotos(db, id, 'current', ['lab_report']);
}
