import { sql, type Kysely } from 'kysely';

const SALE_PART_TABLES = ['sale_lines', 'payments', 'stock_moves'];
const APPEND_ONLY_TABLES = [
  'sales',
  ...SALE_PART_TABLES,
  'cash_moves',
  'number_blocks',
  'voided_ranges',
  'rejected_records',
  'z_reports',
  'period_closings',
];

const CREATE_REGISTER_TABLES = sql`
  create table registers (
    shop_id uuid not null references shops,
    device_id uuid not null,
    name text not null,
    number_ranges jsonb not null,
    last_seen_at timestamptz not null,
    last_empty_outbox_at timestamptz,
    parked_order_count integer not null,
    pending_record_count integer not null,
    last_sale_number integer,
    highest_used_number integer not null,
    settled_through_number integer not null,
    voided_through_number integer not null,
    retired_at timestamptz,
    primary key (shop_id, device_id)
  );

  create table number_blocks (
    shop_id uuid not null,
    device_id uuid not null,
    request_id uuid not null,
    first_number integer not null,
    last_number integer not null,
    reserved_at timestamptz not null,
    primary key (shop_id, first_number),
    unique (shop_id, device_id, request_id),
    foreign key (shop_id, device_id) references registers
  );

  -- Here and below, z_number is the number of the Z that lists the row: the next Z at the time of the insert.
  create table voided_ranges (
    shop_id uuid not null,
    device_id uuid not null,
    register_name text not null,
    first_number integer not null,
    last_number integer not null,
    may_hide_sales boolean not null,
    voided_at timestamptz not null,
    member_id uuid not null references members,
    z_number integer not null,
    primary key (shop_id, first_number),
    foreign key (shop_id, device_id) references registers
  );
`;

// item_id and customer_id have no foreign key: a paid sale is stored even if it arrives before its item or customer.
const CREATE_SALE_TABLES = sql`
  create table sales (
    id uuid primary key,
    shop_id uuid not null references shops,
    ledger_sequence integer not null check (ledger_sequence > 0),
    number integer not null,
    business_day date not null,
    created_at timestamptz not null,
    received_at timestamptz not null,
    device_id uuid not null,
    member_id uuid not null,
    pushed_by_member_id uuid not null,
    customer_id uuid,
    original_sale_id uuid,
    refund_reason text,
    gross_cents bigint not null,
    vat_cents bigint not null,
    margin_cents bigint not null,
    points_earned integer not null,
    points_redeemed integer not null,
    anomalies jsonb not null,
    receipt_context json not null,
    format_version integer not null,
    hash text not null,
    revision bigint not null,
    transaction_id xid8 not null default pg_current_xact_id(),
    unique (shop_id, ledger_sequence),
    unique (shop_id, number)
  );
  create index on sales (shop_id, business_day, ledger_sequence)
    include (gross_cents, vat_cents, margin_cents, original_sale_id);
  create index on sales (original_sale_id) where original_sale_id is not null;
  create index on sales (customer_id, ledger_sequence) where customer_id is not null;

  -- Sale parts are keyed by ledger_sequence, so that the rows of a day are one index range.
  create table sale_lines (
    shop_id uuid not null,
    ledger_sequence integer not null,
    position integer not null,
    sale_id uuid not null,
    id uuid not null,
    original_line_id uuid,
    item_id uuid not null,
    name text not null,
    vintage integer,
    category text not null,
    qty integer not null,
    list_price_cents integer not null,
    unit_price_cents integer not null,
    discount_pct numeric not null,
    vat_rate numeric not null,
    vat_cents bigint not null,
    cost_cents integer not null,
    line_total_cents bigint not null,
    is_loyalty_eligible boolean not null,
    primary key (shop_id, ledger_sequence, position)
  );

  create table payments (
    shop_id uuid not null,
    ledger_sequence integer not null,
    position integer not null,
    sale_id uuid not null,
    method text not null,
    amount_cents bigint not null,
    tendered_cents bigint,
    external_ref text,
    primary key (shop_id, ledger_sequence, position)
  );

  -- ledger_sequence, position and sale_id are null for a receipt, an adjustment or a count.
  create table stock_moves (
    shop_id uuid not null,
    ledger_sequence integer,
    position integer,
    sale_id uuid,
    id uuid not null,
    item_id uuid not null,
    delta integer not null,
    reason text not null,
    adjustment_reason text,
    cost_cents integer,
    at timestamptz not null,
    member_id uuid not null,
    revision bigint not null,
    unique (shop_id, ledger_sequence, position),
    check (num_nulls(ledger_sequence, position, sale_id) in (0, 3))
  );
  create unique index on stock_moves (id) where sale_id is null;
  create index on stock_moves (item_id, revision);

  create table cash_moves (
    id uuid primary key,
    shop_id uuid not null references shops,
    z_number integer not null,
    arrival_order bigint generated always as identity,
    kind text not null,
    amount_cents bigint not null,
    reason text not null,
    at timestamptz not null,
    member_id uuid not null references members
  );
  create index on cash_moves (shop_id, z_number);

  create table receipt_emails (
    id uuid primary key,
    shop_id uuid not null references shops,
    sale_id uuid not null,
    email text,
    language text not null,
    is_duplicate boolean not null
  );
  create index on receipt_emails (shop_id) where email is not null;

  create table rejected_records (
    shop_id uuid not null references shops,
    digest text not null,
    z_number integer not null,
    code text not null,
    payload text not null,
    sale jsonb,
    device_id uuid not null,
    pushed_by_member_id uuid not null references members,
    rejected_at timestamptz not null,
    primary key (shop_id, digest)
  );
  create index on rejected_records (shop_id, z_number);
`;

const CREATE_REPORT_TABLES = sql`
  -- details holds every field of the Z that has no column of its own.
  create table z_reports (
    id uuid primary key,
    shop_id uuid not null references shops,
    request_id uuid not null,
    number integer not null check (number > 0),
    business_day date not null,
    closed_at timestamptz not null,
    last_ledger_sequence integer not null,
    sales_count integer not null,
    gross_cents bigint not null,
    details jsonb not null,
    checksum text not null,
    unique (shop_id, number),
    unique (shop_id, request_id)
  );
  create index on z_reports (shop_id, last_ledger_sequence, number);

  create table period_closings (
    shop_id uuid not null references shops,
    period text not null,
    z_number integer not null,
    details jsonb not null,
    checksum text not null,
    primary key (shop_id, period)
  );
`;

const CREATE_TRIGGER_FUNCTIONS = sql`
  create function refuse_change() returns trigger language plpgsql as $$
  begin
    raise exception '% is append-only: % is not allowed', tg_table_name, tg_op using errcode = 'restrict_violation';
  end $$;

  -- This also does the work of a foreign key to sales, once per statement instead of once per row.
  create function require_uncommitted_sale() returns trigger language plpgsql as $$
  begin
    if exists (
      select from (select distinct shop_id, ledger_sequence, sale_id from new_rows where sale_id is not null) part
      where pg_current_xact_id() is distinct from (
        select transaction_id from sales
        where id = part.sale_id and shop_id = part.shop_id and ledger_sequence = part.ledger_sequence
      )
    ) then
      raise exception '% rows must be inserted in the transaction that inserts their sale', tg_table_name
        using errcode = 'restrict_violation';
    end if;
    return null;
  end $$;
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of [
    CREATE_REGISTER_TABLES,
    CREATE_SALE_TABLES,
    CREATE_REPORT_TABLES,
    CREATE_TRIGGER_FUNCTIONS,
  ]) {
    await statement.execute(db);
  }
  for (const table of APPEND_ONLY_TABLES) {
    await sql`
      create trigger append_only before update or delete or truncate on ${sql.table(table)}
      for each statement execute function refuse_change()
    `.execute(db);
  }
  for (const table of SALE_PART_TABLES) {
    await sql`
      create trigger uncommitted_sale_only after insert on ${sql.table(table)} referencing new table as new_rows
      for each statement execute function require_uncommitted_sale()
    `.execute(db);
  }
}
