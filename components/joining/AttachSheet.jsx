import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { itemsOf } from '../../store/api';
import { useMembersInfiniteQuery } from '../../store/members';
import { useMemberWording } from '../members/useMemberWording';
import { Section } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { ShowMore } from '../ui/ShowMore';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';

function Found({ search, renderChoice }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const wordingOf = useMemberWording();
  const query = useMembersInfiniteQuery({ communityId, search, limit: LIMITS.defaultPageSize });
  return (
    <QueryState query={query}>
      {(data) => {
        const listed = itemsOf(data).filter(({ reach }) => reach !== 'account');
        return (
          <View className="gap-2">
            {listed.map((member) => renderChoice(member, wordingOf(member).detail))}
            {listed.length === 0 && !query.hasNextPage && (
              <Text colour="quiet">{t('attaching.noMatch')}</Text>
            )}
            {query.hasNextPage && <ShowMore query={query} />}
          </View>
        );
      }}
    </QueryState>
  );
}

/** Chooses the listed member whom an applicant is, or nobody. Those in `takenIds` are chosen for other applicants. */
export function AttachSheet({ request, chosen, takenIds, onChoose, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const renderChoice = ({ id, displayName }, detail) => (
    <ChoiceRow
      key={id}
      label={displayName || t('members.unnamed')}
      detail={detail}
      checked={chosen?.id === id}
      disabled={chosen?.id !== id && takenIds.includes(id)}
      onPress={() => onChoose({ id, displayName })}
    />
  );
  const detailOf = ({ by, groupNames }) =>
    [t(`attaching.by.${by}`), ...groupNames].join(t('common.separator'));
  return (
    <Sheet title={t('attaching.title', { name: request.displayName })} onClose={onClose}>
      <Text variant="caption">{t('attaching.hint')}</Text>
      <ChoiceRow label={t('attaching.nobody')} checked={!chosen} onPress={() => onChoose(undefined)} />
      {request.listedMatches.length > 0 && (
        <Section title={t('attaching.likely')}>
          {request.listedMatches.map((match) => renderChoice(match, detailOf(match)))}
        </Section>
      )}
      <SearchField label={t('members.search')} onSearch={setSearch} />
      {search ? <Found search={search} renderChoice={renderChoice} /> : null}
    </Sheet>
  );
}
