import type { Friend } from '../types/api';
import { DAYS_PER_WEEK } from './calendarDate';
import { hasReachOuts } from './dueDates';
import { formatCount } from './text';

export const DEFAULT_INTERVAL_DAYS = 30;

export const INTERVAL_PRESETS = [
  { label: 'Weekly', intervalDays: 7 },
  { label: '2 weeks', intervalDays: 14 },
  { label: 'Monthly', intervalDays: 30 },
  { label: '3 months', intervalDays: 90 },
] as const;

const DAY = { name: 'day', adverb: 'daily', dayCount: 1 };
const WEEK = { name: 'week', adverb: 'weekly', dayCount: DAYS_PER_WEEK };
const MONTH = { name: 'month', adverb: 'monthly', dayCount: 30 };
const YEAR = { name: 'year', adverb: 'yearly', dayCount: 365 };

/** "weekly", "every 2 weeks", "monthly", "every 10 days". */
export function formatInterval(intervalDays: number): string {
  const unit =
    [YEAR, MONTH, WEEK].find(({ dayCount }) => intervalDays % dayCount === 0) ??
    DAY;
  const unitCount = intervalDays / unit.dayCount;
  return unitCount === 1
    ? unit.adverb
    : `every ${formatCount(unitCount, unit.name)}`;
}

/** "about 4 catch-ups a week", or per month or year when that is less than one. */
export function formatCatchUpLoad(
  friends: readonly Pick<
    Friend,
    'intervalDays' | 'isReachOutEnabled' | 'archivedAt'
  >[],
): string {
  const dailyRate = friends
    .filter(hasReachOuts)
    .reduce((sum, friend) => sum + 1 / friend.intervalDays, 0);
  if (dailyRate === 0) {
    return 'no regular catch-ups';
  }
  const unit =
    [WEEK, MONTH].find(({ dayCount }) => dailyRate >= 1 / dayCount) ?? YEAR;
  const catchUpCount = Math.round(dailyRate * unit.dayCount);
  return `about ${formatCount(catchUpCount, 'catch-up')} a ${unit.name}`;
}
