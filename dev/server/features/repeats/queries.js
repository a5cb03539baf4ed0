/** Waits for any request that holds the same key, then gives its answer or null. */
export const claimKey = (db, userId, key) =>
  db.one(
    `INSERT INTO answered_requests (user_id, key) VALUES ($1, $2)
     ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
     RETURNING answer`,
    [userId, key],
  );

export const storeAnswer = (db, userId, key, answer) =>
  db.all(
    "UPDATE answered_requests SET answer = $3 WHERE user_id = $1 AND key = $2",
    [userId, key, answer],
  );
