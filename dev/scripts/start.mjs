/** Starts the development stack. With --e2e, starts the end-to-end stack on an empty database, without Metro. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import {
  createEndToEndEnvironment,
  developmentEnvironment,
  rootDirectory,
  serverDirectory,
} from './environment.mjs';

const VITE_OPTIONS =
  '--config dev/vite.config.mts --logLevel warn --clearScreen false';

const isEndToEnd = process.argv.includes('--e2e');
const env = isEndToEnd ? createEndToEndEnvironment() : developmentEnvironment;

function runManagementCommand(...commandArguments) {
  const { status } = spawnSync(
    'poetry',
    ['run', 'python', 'manage.py', ...commandArguments],
    {
      cwd: serverDirectory,
      env,
      stdio: 'inherit',
    },
  );
  if (status !== 0) {
    process.exit(1);
  }
}

function createServerCommand(name, command) {
  return { name, command: `poetry run ${command}`, cwd: serverDirectory, env };
}

function createAppCommand(name, command) {
  return { name, command: `npx ${command}`, cwd: rootDirectory, env };
}

if (!existsSync(path.join(serverDirectory, '.venv'))) {
  console.error('server/.venv is missing; run `poetry -C server install`.');
  process.exit(1);
}
mkdirSync(path.join(serverDirectory, '.data'), { recursive: true });
runManagementCommand('prepare_services', ...(isEndToEnd ? ['--reset'] : []));
runManagementCommand('load_catalog', '--verbosity', '0');
runManagementCommand('create_dev_moderator');
if (!isEndToEnd) {
  runManagementCommand('print_sample_links');
}
console.log(
  `Preview: http://127.0.0.1:${env.PREVIEW_PORT}  (sign-in codes are printed here)`,
);

const reloadOptions = isEndToEnd
  ? ''
  : '--reload --reload-dir sokuri --reload-dir config';
const commands = [
  createServerCommand(
    'api',
    `uvicorn config.asgi:application --host ${env.API_HOST} --port ${env.API_PORT} --log-level warning ${reloadOptions}`,
  ),
  createServerCommand(
    'worker',
    `celery --quiet -A config worker --queues default,media --concurrency 2 --hostname dev-${env.API_PORT} --beat --schedule .data/schedule-${env.API_PORT}`,
  ),
  ...(isEndToEnd
    ? // One bundle loads much faster than the development server's modules, and each flow loads it anew.
      [
        createAppCommand(
          'preview',
          `vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
        ),
      ]
    : [
        createAppCommand('preview', `vite ${VITE_OPTIONS}`),
        createAppCommand('metro', 'react-native start --no-interactive'),
      ]),
];

concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: 'auto',
}).result.catch(() => {
  process.exitCode = 1;
});
