CREATE TABLE routes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'saved', 'scheduled', 'archived')),
  departure_at timestamptz,
  convoy jsonb,
  distance_m integer,
  -- The maneuvers and routing options. No query looks inside them, and json returns them as they were sent.
  plan json NOT NULL,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON routes (owner_id);
CREATE INDEX ON routes (departure_at) WHERE status <> 'archived';

CREATE TABLE route_points (
  id uuid NOT NULL,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  "order" integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('start', 'via', 'end')),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  label text,
  PRIMARY KEY (route_id, "order")
);

-- The last applied save of each change set, which identifies a request repeated after a lost response.
CREATE TABLE route_change_sets (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_number integer NOT NULL,
  revision integer NOT NULL,
  applied_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (route_id, id)
);
CREATE INDEX ON route_change_sets (applied_at);

-- Tombstones, which stop a device that was offline from saving a deleted route again.
CREATE TABLE deleted_routes (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE share_codes (
  code text PRIMARY KEY,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON share_codes (route_id);
CREATE INDEX ON share_codes (created_by);
CREATE INDEX ON share_codes (expires_at);
