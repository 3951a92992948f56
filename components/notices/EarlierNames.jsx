import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { itemsOf } from '../../store/api';
import { useNoticesInfiniteQuery } from '../../store/notices';
import { Pills } from '../ui/Pills';

const MOST_OFFERED = 4;

/** The names in the member's latest notices, so that a parent types each child's name once. */
export function EarlierNames({ value, onChange }) {
  const { t } = useTranslation();
  const { currentData } = useNoticesInfiniteQuery({ communityId: useCommunity().communityId, mine: true });
  const names = new Set(itemsOf(currentData).map(({ targetName }) => targetName.trim()));
  names.delete('');
  if (names.size === 0) return null;
  return (
    <Pills
      wrap
      label={t('notices.earlierNames')}
      options={[...names].slice(0, MOST_OFFERED).map((name) => ({ value: name, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
