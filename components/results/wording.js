import { percentOf } from '../../domain/responses';

export const wordShare = (t, { responders, audienceSize }) =>
  t('results.share', { part: responders, whole: audienceSize, percent: percentOf(responders, audienceSize) });

export const wordChosen = (t, people, responders) =>
  t('results.chosen', { people, percent: percentOf(people, responders) });

export const wordAnswer = (t, options, { optionIds }) =>
  options
    .filter(({ id }) => optionIds.includes(id))
    .map(({ label }) => label)
    .join(t('results.separator'));
