import { buildImportJob } from './factories';
import { FakeServer } from './fakes/FakeServer';
import { fillField, pressButton, renderApp } from './renderApp';

export const LINK = 'https://youtu.be/abcdefghijk';

/** Every import is answered with `job`, which a test changes to advance it. */
export function createServer(job = buildImportJob()) {
  const server = new FakeServer();
  server.mock.onPost('/imports').reply(() => [201, job]);
  server.mock.onGet(`/imports/${job.id}`).reply(() => [200, job]);
  return server;
}

export function getImportRequests(server) {
  return server.mock.history.post
    .filter(({ url }) => url === '/imports')
    .map(({ data }) => JSON.parse(data));
}

export async function submitLink() {
  await fillField('Recipe link', LINK);
  await pressButton('Import');
}

export async function importLink(server) {
  const app = await renderApp({ server });
  await submitLink();
  return app;
}
