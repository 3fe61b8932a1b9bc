import { existsSync } from 'node:fs';

export function checkServerPackages(): void {
  if (!existsSync(new URL('../backend/node_modules', import.meta.url))) {
    throw new Error(
      "The server's packages are missing: run `npm ci --prefix backend`.",
    );
  }
}

/** Prints the message of the first failed check as one line, and exits. */
export async function runChecks(
  checks: (() => unknown | Promise<unknown>)[],
): Promise<void> {
  try {
    for (const check of checks) {
      await check();
    }
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

export async function checkPostgres(): Promise<void> {
  // Imported late, because these modules need the server's packages.
  const { loadDevConfig } = await import('../backend/dev/config');
  const { runAdminStatement } = await import('../backend/dev/databases');
  await runAdminStatement(loadDevConfig(process.env).databaseUrl, 'select 1');
}
