CREATE TABLE structures (
  id uuid PRIMARY KEY,
  type text NOT NULL CHECK (type IN ('bridge', 'tunnel', 'underpass', 'other')),
  subtype text,
  name text,
  road_name text,
  location geometry(Point, 4326) NOT NULL,
  max_height_m double precision,
  max_width_m double precision,
  max_length_m double precision,
  max_weight_t double precision,
  max_axle_load_t double precision,
  is_below_signing_height boolean NOT NULL DEFAULT false,
  lane_heights_m jsonb,
  exemption text,
  source text NOT NULL CHECK (source IN ('public', 'community')),
  sources jsonb NOT NULL DEFAULT '[]',
  prescription_ids text[] NOT NULL DEFAULT '{}',
  -- A structure that leaves its source is deactivated, not deleted, so that its reports and passages remain.
  is_active boolean NOT NULL DEFAULT true,
  -- The active structure that absorbed this one. A phone can still hold the old ID.
  merged_into_id uuid REFERENCES structures,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON structures USING gist (location) WHERE is_active;
CREATE INDEX ON structures USING gist (location) WHERE is_active AND source = 'community';

CREATE TABLE prescriptions (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('general', 'particular')),
  authority text,
  text text NOT NULL,
  max_height_m double precision,
  max_width_m double precision,
  valid_from date,
  valid_until date
);

CREATE VIEW prescriptions_in_force AS
SELECT * FROM prescriptions
WHERE (now() AT TIME ZONE 'Europe/Paris')::date
  BETWEEN coalesce(valid_from, '-infinity') AND coalesce(valid_until, 'infinity');

CREATE TABLE te_sections (
  id text PRIMARY KEY,
  category text NOT NULL CHECK (category IN ('1TE', '2TE48', 'TE72', 'TE94', 'TE120')),
  road_name text,
  geometry geometry(LineString, 4326) NOT NULL,
  prescription_ids text[] NOT NULL DEFAULT '{}',
  source_updated_at date
);
CREATE INDEX ON te_sections USING gist (geometry);

-- IGN's records as downloaded. Every import merges them with the road graph's structures into `structures`.
CREATE TABLE ign_te_structures (
  id text PRIMARY KEY,
  type text NOT NULL,
  subtype text,
  name text,
  road_name text,
  location geometry(Point, 4326) NOT NULL,
  limits jsonb NOT NULL,
  prescription_ids text[] NOT NULL,
  source_updated_at date
);

CREATE TABLE ign_road_limits (
  id text PRIMARY KEY,
  road_number text,
  road_name text,
  level integer NOT NULL,
  is_local_road boolean NOT NULL,
  is_one_way boolean NOT NULL,
  geometry geometry(LineString, 4326) NOT NULL,
  limits jsonb NOT NULL,
  source_updated_at date
);

CREATE TABLE datasets (
  provider text PRIMARY KEY CHECK (provider IN ('osm', 'ignTe', 'ignBdTopo')),
  label text,
  source_updated_at date,
  imported_at timestamptz NOT NULL DEFAULT now()
);
