import { memoize } from 'es-toolkit/function';

/** Swedish writes a date as `YYYY-MM-DD`. Making a format costs far more than using it. */
const formatIn = memoize((timeZone: string) => new Intl.DateTimeFormat('sv', { timeZone }));

export const todayIn = (timeZone: string) => formatIn(timeZone).format(new Date());
