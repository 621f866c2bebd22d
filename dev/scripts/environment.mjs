import { existsSync } from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(import.meta.dirname, '../..');
export const serverDirectory = path.join(rootDirectory, 'server');

const environmentFile = path.join(rootDirectory, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

/** The variables of `npm run dev`: the process environment and `.env`, over the localhost defaults. */
export const developmentEnvironment = {
  API_HOST: '127.0.0.1',
  API_PORT: '8000',
  PREVIEW_PORT: '5173',
  DATABASE_URL: 'postgres://localhost:5432/sokuri',
  REDIS_URL: 'redis://localhost:6379/0',
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

/** The end-to-end stack has its own ports, database, Redis database and media, so it can run beside `npm run dev`. */
export function createEndToEndEnvironment() {
  const databaseUrl = new URL(developmentEnvironment.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  const redisUrl = new URL(developmentEnvironment.REDIS_URL);
  redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + 1}`;
  return {
    ...developmentEnvironment,
    API_PORT: String(Number(developmentEnvironment.API_PORT) + 1),
    PREVIEW_PORT: String(Number(developmentEnvironment.PREVIEW_PORT) + 1),
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    MEDIA_ROOT: path.join(serverDirectory, '.data', 'e2e-media'),
  };
}
