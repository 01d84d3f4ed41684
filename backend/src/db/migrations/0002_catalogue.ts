import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Upserts target (shop_id, id). An id of another shop then violates the primary key instead of overwriting its row.
    create table items (
      id uuid primary key,
      shop_id uuid not null references shops,
      name text not null,
      type text not null,
      wine_color text,
      producer text,
      vintage integer,
      volume_ml integer,
      barcode text,
      category text not null,
      cost_cents integer not null,
      vat_rate numeric not null,
      base_price_cents integer not null,
      has_open_price boolean not null,
      stock_qty bigint not null,
      reorder_level integer not null,
      image_url text,
      source_ref text,
      archived boolean not null,
      has_sales boolean not null,
      deleted boolean not null,
      updated_at timestamptz not null,
      revision bigint not null,
      edit_history jsonb not null,
      unique (shop_id, id)
    );
    create index on items (shop_id, revision);

    create table customers (
      id uuid primary key,
      shop_id uuid not null references shops,
      name text not null,
      email text,
      phone text,
      marketing_consent boolean not null,
      consent_updated_at timestamptz,
      price_list_id uuid,
      notes text not null,
      company text,
      billing_address text,
      legal_id text,
      vat_number text,
      deleted boolean not null,
      points bigint not null,
      total_spent_cents bigint not null,
      updated_at timestamptz not null,
      revision bigint not null,
      edit_history jsonb not null,
      unique (shop_id, id)
    );
    create index on customers (shop_id, revision);
  `.execute(db);
}
