/** Returns the names on the first page of GET /places. */
export async function listPlaceNames(client, query = {}) {
  const response = await client.get('/places').query(query).expect(200);
  return response.body.items.map(({ name }) => name);
}

/** Follows nextCursor to the end of GET /places. */
export async function summarizePlacePages(client, query = {}) {
  const pages = [];
  let cursor;
  do {
    const { body } = await client
      .get('/places')
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return { pageSizes: pages.map((page) => page.length), distinctCount: new Set(pages.flat()).size };
}
