import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LogEntry } from '../../../components/members/LogEntry';
import { PagedList } from '../../../components/ui/List';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { SearchField } from '../../../components/ui/SearchField';
import { EmptyState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { LOG_KINDS } from '../../../domain/actionLog';
import { useActionLogInfiniteQuery } from '../../../store/members';

export function ActionLog() {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const [kind, setKind] = useState(LOG_KINDS[0]);
  const [search, setSearch] = useState('');
  const query = useActionLogInfiniteQuery({ communityId, kind, search });
  return (
    <Screen
      title={t('log.title')}
      scroll={false}
      toolbar={
        <>
          <SearchField label={t('members.searchNames')} onSearch={setSearch} />
          <Pills
            label={t('fields.type')}
            options={LOG_KINDS.map((value) => ({ value, label: t(`log.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <PagedList
        key={kind + search}
        query={query}
        // The entries hold nothing to focus, so the list itself takes the keyboard.
        tabIndex={0}
        renderItem={(entry) => <LogEntry entry={entry} />}
        empty={<EmptyState icon="time" title={t('log.emptyTitle')} body={t('log.emptyBody')} />}
      />
    </Screen>
  );
}
