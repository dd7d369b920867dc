CREATE TABLE passage_logs (
  id uuid PRIMARY KEY,
  structure_id uuid NOT NULL REFERENCES structures,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  passed_at timestamptz NOT NULL,
  convoy jsonb NOT NULL,
  direction text NOT NULL CHECK (direction IN ('forward', 'reverse', 'unknown'))
);
CREATE INDEX ON passage_logs (structure_id, passed_at DESC);
CREATE INDEX ON passage_logs (user_id);
