import type {
  Campaign,
  CashMove,
  Customer,
  EditHistory,
  Invoice,
  Item,
  LedgerSale,
  LoyaltyRule,
  Member,
  NumberRange,
  PasskeySummary,
  Payment,
  PeriodClosing,
  PriceList,
  ReceiptEmail,
  Register,
  RejectedRecord,
  SaleLine,
  SaleStockMove,
  ShopFields,
  StoredPointsAdjustment,
  StoredStockMove,
  VoidedRange,
  ZReport,
  ZReportSummary,
} from '@muselet/domain';
import type { Generated, GeneratedAlways } from 'kysely';

interface ShopOwned {
  shopId: string;
}

interface ListedInZ extends ShopOwned {
  zNumber: number;
}

export interface SalePart extends ShopOwned {
  ledgerSequence: number;
  position: number;
  saleId: string;
}

interface ShopsTable extends ShopFields {
  id: Generated<string>;
  loyaltyRule: LoyaltyRule;
  createdByUserId: string;
  creationRequestId: string | null;
  revision: Generated<number>;
  /** The revision at which anything in `ShopProfile` last changed. */
  profileRevision: Generated<number>;
  itemCount: Generated<number>;
  customerCount: Generated<number>;
  lastReservedNumber: Generated<number>;
  lastLedgerSequence: Generated<number>;
  lastSaleHash: Generated<string>;
  zCounter: Generated<number>;
  earliestOpenDay: string | null;
}

interface StockMovesTable extends ShopOwned, Omit<StoredStockMove, 'reason'> {
  reason: StoredStockMove['reason'] | SaleStockMove['reason'];
  ledgerSequence: number | null;
  position: number | null;
  saleId: string | null;
}

/** A row with one column for each of `Columns`, and the other fields of `Entity` in `details`. */
type WithDetails<Entity, Columns extends keyof Entity> = Pick<Entity, Columns> & {
  details: Omit<Entity, Columns>;
};

type CampaignProgress = Pick<Campaign, 'status' | 'recipients' | 'sentCount' | 'skippedCount'>;
type CampaignsTable = Omit<Campaign, keyof CampaignProgress> & {
  [Column in keyof CampaignProgress]: Generated<CampaignProgress[Column]>;
};

interface CampaignRecipientsTable {
  id: Generated<string>;
  campaignId: string;
  customerId: string;
  unsubscribeToken: Generated<string>;
  isDone: Generated<boolean>;
  claimedAt: string | null;
}

interface PasskeysTable extends Omit<PasskeySummary, 'id'> {
  id: Generated<string>;
  userId: string;
  credentialId: string;
  publicKey: Buffer;
  counter: number;
}

export interface Tables {
  users: { id: Generated<string>; email: string };
  signInCodes: { emailHash: string; codeHash: string; failedTryCount: number; expiresAt: string };
  rateLimits: { key: string; hitCount: number; expiresAt: string };
  sessions: { id: Generated<string>; userId: string; refreshTokenHash: string; expiresAt: string };
  accessTokens: { tokenHash: string; sessionId: string; expiresAt: string };
  passkeys: PasskeysTable;
  passkeyChallenges: { id: Generated<string>; userId: string | null; challenge: string; expiresAt: string };
  shops: ShopsTable;
  members: Omit<Member, 'id'> & { id: Generated<string>; removedAt: string | null };
  items: Item & { editHistory: EditHistory };
  customers: Customer & { editHistory: EditHistory };
  photos: ShopOwned & { id: string; content: Buffer; createdAt: string };
  imports: ShopOwned & { digest: string; fraction: number; isComplete: Generated<boolean> };
  priceLists: PriceList;
  pointsAdjustments: ShopOwned & StoredPointsAdjustment;
  campaigns: CampaignsTable;
  campaignRecipients: CampaignRecipientsTable;
  invoices: Invoice & { searchWords: string };
  registers: ShopOwned & Register;
  numberBlocks: ShopOwned & NumberRange & { deviceId: string; requestId: string; reservedAt: string };
  voidedRanges: ListedInZ & VoidedRange;
  /** Without `transaction_id`, which only a trigger reads. */
  sales: Omit<LedgerSale, 'lines' | 'payments' | 'stockMoves'>;
  saleLines: SalePart & SaleLine;
  payments: SalePart & Payment;
  stockMoves: StockMovesTable;
  cashMoves: ListedInZ & CashMove & { arrivalOrder: GeneratedAlways<number> };
  rejectedRecords: ListedInZ &
    RejectedRecord & { deviceId: string; pushedByMemberId: string; rejectedAt: string };
  /** `email` is erased once the message is sent or refused. */
  receiptEmails: ShopOwned & Omit<ReceiptEmail, 'email'> & { email: string | null };
  zReports: WithDetails<ZReport, keyof ZReportSummary | 'shopId' | 'lastLedgerSequence' | 'checksum'> & {
    requestId: string;
  };
  periodClosings: WithDetails<PeriodClosing, 'shopId' | 'period' | 'zNumber' | 'checksum'>;
}
