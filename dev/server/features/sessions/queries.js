export const insertSession = (
  db,
  { tokenHash, userId, kind, parentHash, expiresAt },
) =>
  db.all(
    `INSERT INTO sessions (token_hash, user_id, kind, parent_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [tokenHash, userId, kind, parentHash, expiresAt],
  );

export const selectSessionUser = (db, tokenHash, kind) =>
  db.one(
    `SELECT users.id, username, role, token_hash AS "sessionHash",
       parent_hash IS NOT NULL AS "isInApp"
     FROM sessions JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND kind = $2 AND expires_at > now() AND is_active`,
    [tokenHash, kind],
  );

export const deleteSession = (db, tokenHash) =>
  db.all("DELETE FROM sessions WHERE token_hash = $1", [tokenHash]);

export const deleteSessionsOf = (db, userId) =>
  db.all("DELETE FROM sessions WHERE user_id = $1", [userId]);

export const deleteExpired = (db) =>
  db.all(
    `WITH tickets AS (DELETE FROM web_tickets WHERE expires_at < now())
     DELETE FROM sessions WHERE expires_at < now()`,
  );

export const insertTicket = (db, { ticketHash, sessionHash, path }) =>
  db.all(
    `INSERT INTO web_tickets (ticket_hash, session_hash, path, expires_at)
     VALUES ($1, $2, $3, now() + interval '60 seconds')`,
    [ticketHash, sessionHash, path],
  );

export const takeTicket = (db, ticketHash) =>
  db.one(
    `DELETE FROM web_tickets USING sessions
     WHERE ticket_hash = $1 AND token_hash = session_hash
       AND web_tickets.expires_at > now() AND sessions.expires_at > now()
     RETURNING path, user_id AS "userId", session_hash AS "parentHash",
       sessions.expires_at AS "expiresAt"`,
    [ticketHash],
  );
