import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { datesIn } from '../../domain/dates';

/** Words dates in the user's language, and instants on the open community's clocks. */
export function useDates() {
  const { language } = useTranslation().i18n;
  return datesIn(language, useCommunity()?.community.timeZone);
}
