import type { Logger } from 'pino';

import type { Database } from '../db/client.js';
import type { Notifier } from '../realtime/notifier.js';
import type { SmsSender } from '../senders/smsSender.js';
import type { Clock } from './clock.js';
import type { Config } from './config.js';

/** Built once per process and passed to every router and service. */
export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  smsSender: SmsSender;
  notifier: Notifier;
}
