import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique
    );

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      failed_try_count integer not null,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (expires_at);

    create table rate_limits (
      key text primary key,
      hit_count integer not null,
      expires_at timestamptz not null
    );
    create index on rate_limits (expires_at);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      refresh_token_hash text not null unique,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table access_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz not null
    );
    create index on access_tokens (session_id);

    create table shops (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      legal_id text not null,
      address text,
      vat_number text,
      currency text not null,
      time_zone text not null,
      default_vat_rate numeric not null,
      footer text not null,
      reply_email text,
      business_type text not null,
      loyalty_rule jsonb not null,
      created_by_user_id uuid not null references users,
      creation_request_id uuid,
      revision bigint not null default 1,
      profile_revision bigint not null default 1,
      item_count integer not null default 0,
      customer_count integer not null default 0,
      last_reserved_number integer not null default 0,
      last_ledger_sequence integer not null default 0,
      last_sale_hash text not null default repeat('0', 64),
      z_counter integer not null default 0,
      earliest_open_day date,
      unique (created_by_user_id, creation_request_id)
    );

    create table members (
      id uuid primary key default gen_random_uuid(),
      shop_id uuid not null references shops,
      user_id uuid not null references users,
      email text not null,
      name text not null,
      role text not null check (role in ('owner', 'cashier')),
      removed_at timestamptz,
      unique (shop_id, user_id)
    );
    create index on members (user_id);
  `.execute(db);
}
