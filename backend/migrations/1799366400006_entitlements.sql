CREATE TABLE entitlements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  active_until timestamptz,
  source text NOT NULL DEFAULT 'store' CHECK (source = 'store'),
  PRIMARY KEY (user_id, product_id)
);
