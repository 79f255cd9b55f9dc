import { once } from 'node:events';

import express from 'express';
import { afterAll } from 'vitest';

function sendS3Error(response, status: number, code: string) {
  response.status(status).type('xml').send(`<Error><Code>${code}</Code></Error>`);
}

/** Serves PutObject, GetObject and DeleteObject for one bucket, and returns its endpoint. It checks no signature. */
export async function startFakeS3Server(bucket: string) {
  const objects = new Map();
  const app = express();
  app
    .route(`/${bucket}/:key`)
    .put(express.raw({ type: 'image/jpeg' }), ({ params, body }, response) => {
      objects.set(params.key, body);
      response.end();
    })
    .get(({ params }, response) =>
      objects.has(params.key) ? response.send(objects.get(params.key)) : sendS3Error(response, 404, 'NoSuchKey'),
    )
    .delete(({ params }, response) => {
      objects.delete(params.key);
      response.status(204).end();
    });
  app.use((_request, response) => sendS3Error(response, 404, 'NoSuchBucket'));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => {
    server.close();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
