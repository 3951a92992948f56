import { percentOf } from '../../domain/responses';

export const wordShare = (t, { responders, audienceSize }) =>
  t('results.share', { part: responders, whole: audienceSize, percent: percentOf(responders, audienceSize) });

export const wordChosen = (t, people, responders) =>
  t('results.chosen', { people, percent: percentOf(people, responders) });
