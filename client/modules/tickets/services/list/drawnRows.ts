/** The rows from `start` up to, but without, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Few enough that drawing them holds up no key or wheel on a slow device. */
const BATCH = 3;

export const overlap = (a: Span, b: Span): Span => ({
  start: Math.max(a.start, b.start),
  end: Math.min(a.end, b.end),
});

/** One step from the rows that are `drawn` towards those `wanted`. Those `inSight` come first. */
export function withNextBatch(drawn: Span, inSight: Span, wanted: Span): Span {
  const touches = drawn.start < drawn.end && drawn.start <= inSight.end && drawn.end >= inSight.start;
  const { start, end } = touches ? drawn : { start: inSight.start, end: inSight.start };
  const upwards = end >= inSight.end && (start > inSight.start || end >= wanted.end);
  return overlap(upwards ? { start: start - BATCH, end } : { start, end: end + BATCH }, wanted);
}
