import { findChromium } from '../e2e/support/findChromium';
import { checkPostgres, checkServerPackages, runChecks } from './prerequisites';

await runChecks([checkServerPackages, checkPostgres, findChromium]);
