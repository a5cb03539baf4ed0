-- Up Migration

CREATE TABLE haccp_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  min_value numeric,
  max_value numeric,
  unit text NOT NULL,
  frequency text NOT NULL,
  -- Null for a point that is checked on an occasion and not by the clock.
  interval_hours integer CHECK (interval_hours > 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT haccp_limits_in_order CHECK (min_value <= max_value)
);
CREATE UNIQUE INDEX haccp_points_name ON haccp_points (lower(name));

-- A record keeps the name and limits that were in force when it was made.
CREATE TABLE haccp_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  point_id uuid NOT NULL REFERENCES haccp_points,
  point_name text NOT NULL,
  min_value numeric,
  max_value numeric,
  unit text NOT NULL,
  value numeric NOT NULL,
  passed boolean NOT NULL,
  corrective_action text,
  user_id uuid NOT NULL REFERENCES users,
  recorded_at timestamptz NOT NULL DEFAULT now(),
  CHECK (passed = (value >= coalesce(min_value, value)
    AND value <= coalesce(max_value, value))),
  CHECK (passed OR length(coalesce(corrective_action, '')) >= 5)
);
CREATE INDEX ON haccp_records (point_id, recorded_at, id);
CREATE INDEX ON haccp_records (recorded_at, id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON haccp_records
  EXECUTE FUNCTION refuse_change();
