import concurrently from 'concurrently';

import { checkPostgres, checkServerPackages, runChecks } from './prerequisites';

await runChecks([checkServerPackages, checkPostgres]);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev', cwd: 'backend' },
    { name: 'metro', command: 'npm run --silent start', cwd: 'mobile' },
    { name: 'preview', command: 'npm run --silent preview', cwd: 'mobile' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// concurrently has already printed which command failed.
await result.catch(() => {
  process.exitCode = 1;
});
