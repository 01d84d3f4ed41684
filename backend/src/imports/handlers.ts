import { planImport, type ImportContext, type ImportKind, type ImportPlan } from '@muselet/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listItems } from '../catalogue/itemQueries';
import { listCustomers } from '../customers/customerQueries';
import { upsertRows } from '../db/bulkWrite';
import { readSnapshot, type Database } from '../db/database';
import type { Handlers, ShopContext } from '../http/handlerTypes';
import { listPriceLists } from '../priceLists/priceListQueries';
import { computeSha256 } from '../sha256';
import { getShopRow, toShop } from '../shops/shopQueries';
import { applyCreationRecords, applyServerRecords } from '../sync/serverRecords';
import { readSheets } from './readSheets';

async function loadImportContext(
  db: Database,
  { shopId, member, clock }: ShopContext,
  kind: ImportKind,
): Promise<ImportContext> {
  // Taken before the rows are read, so that an edit or an unsubscription made meanwhile is the later write.
  const now = clock.now().toISOString();
  const imports = await db
    .selectFrom('imports')
    .select('digest')
    .where('shopId', '=', shopId)
    .where('isComplete', '=', true)
    .execute();
  return {
    shop: toShop(await getShopRow(db, shopId)),
    items: kind === 'items' ? await listItems(db, shopId) : [],
    customers: kind === 'customers' ? await listCustomers(db, shopId) : [],
    priceLists: await listPriceLists(db, shopId),
    memberId: member.id,
    now,
    yieldToEventLoop,
    createId: randomUUID,
    sha256: computeSha256,
    importedDigests: imports.map(({ digest }) => digest),
  };
}

async function storeImport(
  transaction: Database,
  context: ShopContext,
  { preview: { digest }, creationRecords, updateRecords }: ImportPlan,
): Promise<void> {
  const saveProgress = (db: Database, progress: { fraction: number; isComplete?: boolean }): Promise<void> =>
    upsertRows(db, 'imports', ['shopId', 'digest'], [{ shopId: context.shopId, digest, ...progress }]);
  let storedCount = 0;
  // Progress is written outside the transaction, so that any instance can report it meanwhile.
  function reportProgress(recordCount: number): void {
    storedCount += recordCount;
    const fraction = storedCount / (creationRecords.length + updateRecords.length);
    context.runInBackground(saveProgress(context.db, { fraction }));
  }

  await applyCreationRecords(transaction, context, creationRecords, reportProgress);
  await applyServerRecords(transaction, context, updateRecords, reportProgress);
  await saveProgress(transaction, { fraction: 1, isComplete: true });
}

export const importHandlers = {
  async previewImport(context, request) {
    const sheets = await readSheets(request);
    const importContext = await readSnapshot(context.db, (snapshot) =>
      loadImportContext(snapshot, context, request.kind),
    );
    return (await planImport(request, sheets, importContext)).preview;
  },

  async runImport(context, request) {
    const { db, shopId } = context;
    const sheets = await readSheets(request);
    return db.transaction().execute(async (transaction) => {
      // A shop's imports run one at a time, so two of one file cannot both create its rows.
      await sql`select pg_advisory_xact_lock(hashtext('muselet_import'), hashtext(${shopId}))`.execute(
        transaction,
      );
      const plan = await planImport(
        request,
        sheets,
        await loadImportContext(transaction, context, request.kind),
      );
      await storeImport(transaction, context, plan);
      return plan.preview;
    });
  },

  async getImportProgress({ db, shopId }, { digest }) {
    const row = await db
      .selectFrom('imports')
      .select(['fraction', 'isComplete'])
      .where('shopId', '=', shopId)
      .where('digest', '=', digest)
      .executeTakeFirst();
    // A progress write can arrive after the commit.
    return { fraction: row?.isComplete ? 1 : (row?.fraction ?? 0) };
  },
} satisfies Partial<Handlers>;
