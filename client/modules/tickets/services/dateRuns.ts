import dayjs from 'dayjs';

export type DateRun = { first: string; last: string };

/** Joins calendar dates that follow each other. */
export function dateRuns(dates: string[]): DateRun[] {
  const runs: DateRun[] = [];
  for (const date of [...dates].sort()) {
    const open = runs.at(-1);
    if (open && !dayjs(open.last).add(1, 'day').isBefore(date, 'day')) open.last = date;
    else runs.push({ first: date, last: date });
  }
  return runs;
}
