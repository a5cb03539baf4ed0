/** Returns the server's readings of the batch in `tankName` that have `gravitySG`. */
export const findReadings = async (api, tankName, gravitySG) => {
  const tank = await api.findByName("/tanks", tankName);
  const readings = await api.getItems(
    `/batches/${tank.currentBatchId}/readings`,
  );
  return readings.filter((reading) => reading.gravitySG === gravitySG);
};

export const expireSessions = (server, username) =>
  server.runSql(
    "UPDATE sessions SET expires_at = now() FROM users WHERE users.id = user_id AND username = $1",
    [username],
  );
