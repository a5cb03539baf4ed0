/** Fetches every page, because an offline round needs all tanks. */
export const createTanksQuery = (apiClient) => ({
  queryKey: ["/tanks"],
  meta: { isPinned: true },
  queryFn: async () => {
    const tanks = [];
    let cursor;
    do {
      const page = await apiClient.get("/tanks", {
        params: { limit: 500, cursor },
      });
      tanks.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return tanks;
  },
});
