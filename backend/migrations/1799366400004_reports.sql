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
  withdrawn_at timestamptz,
  moderated_at timestamptz,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  -- Rises with every update, so that a client can order a response against a live event.
  revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON reports USING gist (location) WHERE status = 'active';
CREATE INDEX ON reports (expires_at) WHERE status = 'active';
CREATE INDEX ON reports (structure_id);
CREATE INDEX ON reports (author_id);
CREATE INDEX ON reports (moderator_id) WHERE moderator_id IS NOT NULL;
CREATE INDEX ON reports (moderated_at) WHERE status = 'hidden';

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
  -- The user has voted `still` at least once, and cannot extend the report again.
  has_extended boolean NOT NULL DEFAULT false,
  UNIQUE (report_id, user_id)
);
CREATE INDEX ON report_votes (user_id);

CREATE TABLE report_flags (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('false_report', 'wrong_measurement', 'offensive', 'spam')),
  flagged_at timestamptz NOT NULL DEFAULT now(),
  is_reviewed boolean NOT NULL DEFAULT false,
  UNIQUE (report_id, user_id)
);
CREATE INDEX ON report_flags (user_id);
CREATE INDEX ON report_flags (report_id) WHERE NOT is_reviewed;

CREATE TABLE user_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON user_blocks (blocked_user_id);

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

-- Triggers keep the next three rules for every writer: a request, the expiry job, an import, an account's deletion.

-- A community structure is active while it has a measurement.
CREATE FUNCTION refresh_community_structure(target_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- After the lock, the next statement sees the measurements of a concurrent transaction.
  PERFORM FROM structures WHERE id = target_id AND source = 'community' AND merged_into_id IS NULL FOR NO KEY UPDATE;
  IF FOUND THEN
    UPDATE structures
    SET is_active = EXISTS (SELECT FROM latest_measurements WHERE structure_id = target_id), updated_at = now()
    WHERE id = target_id;
  END IF;
END $$;

CREATE FUNCTION handle_measurement_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'reports' THEN
    PERFORM refresh_community_structure(NEW.structure_id);
  ELSE
    PERFORM refresh_community_structure(structure_id) FROM reports WHERE id = NEW.report_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER measurement_inserted AFTER INSERT ON measurements
FOR EACH ROW EXECUTE FUNCTION handle_measurement_change();
CREATE TRIGGER report_status_changed AFTER UPDATE ON reports
FOR EACH ROW WHEN ((OLD.status, OLD.withdrawn_at) IS DISTINCT FROM (NEW.status, NEW.withdrawn_at))
EXECUTE FUNCTION handle_measurement_change();

-- Every API instance learns of a report's change when its transaction commits.
CREATE FUNCTION publish_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    NEW.revision := OLD.revision + 1;
  END IF;
  PERFORM pg_notify(CASE TG_OP WHEN 'INSERT' THEN 'report_inserted' ELSE 'report_updated' END, NEW.id::text);
  RETURN NEW;
END $$;
CREATE TRIGGER report_inserted AFTER INSERT ON reports FOR EACH ROW EXECUTE FUNCTION publish_report_change();
CREATE TRIGGER report_updated BEFORE UPDATE ON reports FOR EACH ROW EXECUTE FUNCTION publish_report_change();

-- Every API instance closes the sockets of a deleted session.
CREATE FUNCTION publish_session_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_deleted', encode(OLD.token_hash, 'hex'));
  RETURN NULL;
END $$;
CREATE TRIGGER session_deleted AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION publish_session_deletion();
