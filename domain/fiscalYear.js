/** The first and last day of the fiscal year that holds `date`, or of the one `yearsLater`. */
export function fiscalPeriodAround(date, startMonth, yearsLater = 0) {
  const [year, month] = date.split('-').map(Number);
  const startYear = year + yearsLater - (month < startMonth ? 1 : 0);
  const dayOf = (inYear, day) => new Date(Date.UTC(inYear, startMonth - 1, day)).toISOString().slice(0, 10);
  return { from: dayOf(startYear, 1), to: dayOf(startYear + 1, 0) };
}
