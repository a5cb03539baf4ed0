/** A route that answers with whatever `produce(request)` gives, as JSON. */
export const answer =
  (produce, status = 200) =>
  async (request, response) => {
    response.status(status).json(await produce(request));
  };
