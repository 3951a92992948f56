import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { itemsOf } from '../../store/api';
import { useEntriesInfiniteQuery } from '../../store/households';
import { useDirectoryWording } from '../members/useMemberWording';
import { ShortList } from '../ui/MovingRows';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { ShowMore } from '../ui/ShowMore';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { EntryRow } from './EntryRow';

/**
 * A search of one of the directory's lists, for a sheet. `filterFor(search)` narrows it, `isOffered(entry)` leaves
 * entries out, and `rowProps(entry)` gives what each row does.
 */
export function EntrySearch({ list, filterFor, isOffered = () => true, rowProps }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const wording = useDirectoryWording();
  const [search, setSearch] = useState('');
  const filter = { search, limit: LIMITS.defaultPageSize, ...filterFor?.(search) };
  const query = useEntriesInfiniteQuery({ communityId, list, ...filter });
  const entries = itemsOf(query.currentData).filter(isOffered);
  return (
    <>
      <SearchField label={t('members.searchNames')} onSearch={setSearch} />
      <QueryState query={query}>
        {() => (
          <>
            <ShortList ids={entries.map(({ id }) => id)} className="gap-2">
              {entries.map((entry) => (
                <EntryRow key={entry.id} entry={entry} {...wording[list](entry)} {...rowProps(entry)} />
              ))}
            </ShortList>
            {query.hasNextPage && <ShowMore query={query} />}
            {!query.hasNextPage && entries.length === 0 && (
              <Text colour="quiet">{t(`directory.noMatch.${list}`)}</Text>
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

/** A sheet for choosing one entry of `list`. */
export function EntryPicker({ title, hint, onChoose, onClose, ...search }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="caption">{hint}</Text>
      <EntrySearch {...search} rowProps={(entry) => ({ onPress: () => onChoose(entry) })} />
    </Sheet>
  );
}
