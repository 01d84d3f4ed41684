import { sql, type Kysely } from 'kysely';

const CREATE_CATALOGUE_TABLES = sql`
  create table photos (
    shop_id uuid not null references shops,
    id uuid not null,
    content bytea not null,
    created_at timestamptz not null,
    primary key (shop_id, id)
  );

  create table imports (
    shop_id uuid not null references shops,
    digest text not null,
    fraction real not null,
    is_complete boolean not null default false,
    primary key (shop_id, digest)
  );

  create table price_lists (
    id uuid primary key,
    shop_id uuid not null references shops,
    name text not null,
    default_percent numeric not null,
    overrides jsonb not null,
    deleted boolean not null,
    revision bigint not null,
    unique (shop_id, id)
  );
`;

const CREATE_CUSTOMER_TABLES = sql`
  create table points_adjustments (
    id uuid primary key,
    shop_id uuid not null references shops,
    customer_id uuid not null,
    delta integer not null,
    reason text not null,
    at timestamptz not null,
    member_id uuid not null references members,
    revision bigint not null
  );
  create index on points_adjustments (customer_id);

  create table invoices (
    shop_id uuid not null references shops,
    number integer not null check (number > 0),
    sale_id uuid not null unique,
    sale_number integer not null,
    credited_number integer,
    issued_at timestamptz not null,
    language text not null,
    seller jsonb not null,
    buyer jsonb not null,
    gross_cents bigint not null,
    search_words text not null,
    primary key (shop_id, number)
  );
  create trigger append_only before update or delete or truncate on invoices
  for each statement execute function refuse_change();

  create table campaigns (
    id uuid primary key,
    shop_id uuid not null references shops,
    subject text not null,
    body text not null,
    segment jsonb not null,
    language text not null,
    status text not null default 'draft',
    recipients integer not null default 0,
    sent_count integer not null default 0,
    skipped_count integer not null default 0,
    failure text,
    updated_at timestamptz not null,
    sent_at timestamptz,
    unique (shop_id, id)
  );

  -- The address is read from customers when each message is sent, so this table holds no personal data.
  create table campaign_recipients (
    id uuid primary key default gen_random_uuid(),
    campaign_id uuid not null references campaigns,
    customer_id uuid not null references customers,
    unsubscribe_token uuid not null unique default gen_random_uuid(),
    is_done boolean not null default false,
    claimed_at timestamptz,
    unique (campaign_id, customer_id)
  );
`;

const CREATE_PASSKEY_TABLES = sql`
  create table passkeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    credential_id text not null unique,
    public_key bytea not null,
    counter bigint not null,
    name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz
  );
  create index on passkeys (user_id);

  -- user_id is null for a sign-in, since the user is not known yet.
  create table passkey_challenges (
    id uuid primary key default gen_random_uuid(),
    user_id uuid references users,
    challenge text not null,
    expires_at timestamptz not null
  );
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of [CREATE_CATALOGUE_TABLES, CREATE_CUSTOMER_TABLES, CREATE_PASSKEY_TABLES])
    await statement.execute(db);
}
