-- One row per store purchase. The primary key binds a purchase to one account.
CREATE TABLE entitlements (
  purchase_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  active_until timestamptz,
  source text NOT NULL DEFAULT 'store' CHECK (source = 'store'),
  -- These two order the receipts of one purchase, so that an old one undoes neither a renewal nor a refund.
  purchased_at timestamptz NOT NULL,
  signed_at timestamptz NOT NULL
);
CREATE INDEX ON entitlements (user_id);
