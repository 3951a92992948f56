import { fiscalPeriodAround } from '../../domain/fiscalYear';
import { dateFormat } from '../../domain/time';
import { i18n } from '../../utils/i18n';

export const wordDay = (date) =>
  dateFormat(i18n.language, { dateStyle: 'medium', timeZone: 'UTC' }).format(new Date(date));

export const wordDays = ({ from, to }) => i18n.t('accounts.days', { from: wordDay(from), to: wordDay(to) });

/** The name of the fiscal year, when the period is exactly one. */
export function wordFiscalYear({ from, to }, startMonth) {
  const year = fiscalPeriodAround(from, startMonth);
  return year.from === from && year.to === to
    ? i18n.t('accounts.fiscalYear', { year: from.slice(0, 4) })
    : null;
}
