CREATE TABLE reports (
  id uuid PRIMARY KEY,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  type text NOT NULL CHECK (type IN ('roadworks', 'obstacle', 'pavement', 'structure_damage')),
  structure_id uuid REFERENCES structures,
  location geometry(Point, 4326) NOT NULL,
  text text,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'expired', 'hidden')),
  confirmations integer NOT NULL DEFAULT 0,
  disputes integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  withdrawn_at timestamptz
);
CREATE INDEX ON reports USING gist (location) WHERE status = 'active';
CREATE INDEX ON reports (expires_at) WHERE status = 'active';
CREATE INDEX ON reports (structure_id);
CREATE INDEX ON reports (author_id);

CREATE TABLE report_photos (
  id uuid PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  object_key text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON report_photos (report_id);

CREATE TABLE measurements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  dimension text NOT NULL CHECK (dimension IN ('height', 'width')),
  value_m double precision NOT NULL,
  method text NOT NULL CHECK (method IN ('sign', 'laser', 'rangefinder')),
  UNIQUE (report_id, dimension)
);

CREATE TABLE report_votes (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  vote text NOT NULL CHECK (vote IN ('still', 'gone')),
  voted_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (report_id, user_id)
);
CREATE INDEX ON report_votes (user_id);

-- A measurement outlives its report, except a width from roadworks or an obstacle.
CREATE VIEW latest_measurements AS
SELECT DISTINCT ON (reports.structure_id, measurements.dimension)
  reports.structure_id, measurements.*, reports.created_at AS measured_at
FROM measurements
JOIN reports ON reports.id = measurements.report_id
WHERE reports.status <> 'hidden'
  AND reports.withdrawn_at IS NULL
  AND (
    measurements.dimension <> 'width'
    OR reports.type NOT IN ('roadworks', 'obstacle')
    OR (reports.status = 'active' AND reports.expires_at > now())
  )
ORDER BY reports.structure_id, measurements.dimension, reports.created_at DESC;
