CREATE TABLE routes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'saved', 'scheduled', 'archived')),
  departure_at timestamptz,
  convoy jsonb,
  geometry geometry(LineString, 4326),
  distance_m integer,
  revision integer NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON routes (owner_id);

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

CREATE TABLE share_codes (
  code text PRIMARY KEY,
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON share_codes (route_id);
CREATE INDEX ON share_codes (created_by);
