import { request } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { Account } from '../../e2e/support/Account';

/** Signs in once for all scenes, because an address has only one valid code at a time. */
export default async function seedDemo({ projects }) {
  const { createEndToEndEnvironment, serverDirectory } =
    await import('../scripts/environment.mjs');
  execFileSync('poetry', ['run', 'python', 'manage.py', 'seed_demo'], {
    cwd: serverDirectory,
    env: createEndToEndEnvironment(),
  });
  const client = await request.newContext({ baseURL: projects[0].use.baseURL });
  const { session } = await Account.signIn(client, 'demo@example.com');
  process.env.DEMO_SESSION = JSON.stringify(session);
}
