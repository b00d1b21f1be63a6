/** Today's date in a time zone. Swedish writes it as `YYYY-MM-DD`. */
export const todayIn = (timeZone: string) => new Date().toLocaleDateString('sv', { timeZone });
