import dayjs from 'dayjs';

const DAY_FORMAT = 'YYYY-MM-DD';

export function currentDay(): string {
  return dayjs().format(DAY_FORMAT);
}

export function addDays(day: string, days: number): string {
  return dayjs(day).add(days, 'day').format(DAY_FORMAT);
}
