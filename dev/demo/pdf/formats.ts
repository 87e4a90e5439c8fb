import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { subQuarters } from 'date-fns/subQuarters';

export const LAST_QUARTER_START = startOfQuarter(subQuarters(Date.now(), 1));
export const LAST_QUARTER_NAME = format(LAST_QUARTER_START, 'QQQ yyyy');

export function formatDay(dayOffset: number, origin = new Date()): string {
  return format(addDays(origin, dayOffset), 'd MMM yyyy');
}

export function formatMoney(amount: number): string {
  return amount.toLocaleString('en-IE', { style: 'currency', currency: 'EUR' });
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
