-- Up Migration

-- Times nested in JSON would otherwise carry the session's offset, not UTC.
CREATE FUNCTION iso_time(timestamptz) RETURNS text LANGUAGE sql STABLE AS
  $$ SELECT to_char($1 AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

CREATE TABLE tanks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  capacity_l numeric NOT NULL CHECK (capacity_l > 0),
  round_position numeric NOT NULL
);
CREATE UNIQUE INDEX tanks_name ON tanks (lower(name));
CREATE INDEX ON tanks (round_position, id);

CREATE TABLE batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL CHECK (code <> ''),
  recipe_name text NOT NULL CHECK (recipe_name <> ''),
  tank_id uuid CONSTRAINT known_tank REFERENCES tanks,
  status text NOT NULL CHECK (status IN
    ('planned', 'brewing', 'fermenting', 'conditioning', 'packaged', 'closed')),
  brew_date date NOT NULL,
  fills_tank boolean NOT NULL GENERATED ALWAYS AS
    (status IN ('brewing', 'fermenting', 'conditioning')) STORED,
  CONSTRAINT batches_need_tank CHECK (NOT fills_tank OR tank_id IS NOT NULL),
  CHECK (status NOT IN ('packaged', 'closed') OR tank_id IS NULL)
);
CREATE UNIQUE INDEX batches_code ON batches (lower(code));
CREATE UNIQUE INDEX batches_one_per_tank ON batches (tank_id) WHERE fills_tank;
CREATE INDEX ON batches (brew_date, id);
CREATE INDEX ON batches (status, brew_date, id);

CREATE TABLE readings (
  id text PRIMARY KEY,
  batch_id uuid NOT NULL CONSTRAINT known_batch REFERENCES batches,
  tank_id uuid NOT NULL CONSTRAINT known_tank REFERENCES tanks,
  taken_at timestamptz NOT NULL,
  gravity_sg numeric CHECK (gravity_sg BETWEEN 0.99 AND 1.2),
  temperature_c numeric CHECK (temperature_c BETWEEN -5 AND 100),
  ph numeric CHECK (ph BETWEEN 2 AND 8),
  note text NOT NULL DEFAULT '',
  user_id uuid NOT NULL REFERENCES users,
  -- Of the content as first sent, so a resend is still known after a correction.
  fingerprint bytea NOT NULL,
  CHECK (num_nonnulls(gravity_sg, temperature_c, ph) > 0)
);
CREATE INDEX ON readings (batch_id, taken_at, id);
CREATE INDEX ON readings (taken_at, id);

-- Each row holds the values that a correction replaced.
CREATE TABLE reading_corrections (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reading_id text NOT NULL REFERENCES readings,
  gravity_sg numeric,
  temperature_c numeric,
  ph numeric,
  note text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  corrected_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reading_corrections (reading_id);
