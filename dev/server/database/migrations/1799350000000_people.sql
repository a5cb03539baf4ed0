-- Up Migration

CREATE TABLE brewery (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  form_secret text NOT NULL DEFAULT gen_random_uuid() || '' || gen_random_uuid(),
  is_only_row boolean NOT NULL UNIQUE DEFAULT true CHECK (is_only_row)
);
INSERT INTO brewery (name) VALUES ('Brewery');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL CHECK (username <> ''),
  password_hash text NOT NULL,
  role text NOT NULL CHECK (role IN ('brewer', 'packaging', 'manager')),
  is_active boolean NOT NULL DEFAULT true
);
CREATE UNIQUE INDEX users_username ON users (lower(username));

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('api', 'web')),
  parent_hash bytea REFERENCES sessions ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (parent_hash);

CREATE TABLE web_tickets (
  ticket_hash bytea PRIMARY KEY,
  session_hash bytea NOT NULL REFERENCES sessions ON DELETE CASCADE,
  path text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE answered_requests (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  answer json,
  PRIMARY KEY (user_id, key)
);
