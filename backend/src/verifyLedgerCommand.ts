import { verifyLedger } from '@muselet/domain';
import { databaseConfigSchema, readConfig } from './config';
import { connectDatabase } from './db/database';
import { readLedger } from './ledger/ledgerReader';
import { runCommand } from './runCommand';
import { computeSha256 } from './sha256';

runCommand(async () => {
  const { db } = await connectDatabase(readConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const shops = await db.selectFrom('shops').select(['id', 'name']).orderBy('name').execute();
  let failedShopCount = 0;

  for (const shop of shops) {
    const { verifiedSaleCount, verifiedZCount, failure } = await readLedger(db, shop.id, (reader) =>
      verifyLedger(reader, computeSha256),
    );
    const outcome =
      failure === null
        ? `OK, ${verifiedSaleCount} sales and ${verifiedZCount} Z reports`
        : `FAILED at ${JSON.stringify(failure)}`;
    process.stdout.write(`${shop.id} ${JSON.stringify(shop.name)}: ${outcome}\n`);
    if (failure !== null) failedShopCount += 1;
  }

  await db.destroy();
  if (failedShopCount > 0) throw new Error(`${failedShopCount} of ${shops.length} shops failed verification`);
  process.stdout.write(`Shops verified: ${shops.length}\n`);
});
