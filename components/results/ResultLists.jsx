import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NO_GROUP } from '../../domain/groups';
import { itemsOf } from '../../store/api';
import {
  targetOf,
  useBreakdownQuery,
  useResultPeopleInfiniteQuery,
  useSafetyQuery,
  useTallyQuery,
} from '../../store/results';
import { EntrySheet } from '../entering/EntrySheet';
import { Badge } from '../ui/Badge';
import { PagedList } from '../ui/List';
import { Pills } from '../ui/Pills';
import { EmptyState, usableData } from '../ui/states';
import { Text } from '../ui/Text';
import { GroupResult } from './GroupResult';
import { ListFilters } from './ListFilters';
import { PersonResult } from './PersonResult';
import { RemindOthers } from './RemindOthers';
import { SafetyFigures, SafetyRow, safetyRows } from './Safety';
import { ScopeNote } from './ScopeNote';
import { Standing, TallyCard, Uncounted } from './TallyCard';
import { listsOf, PAGE_SIZE, SEARCH_FROM } from './views';
import { wordGroup, wordShare } from './wording';
import { WriteToList } from './WriteToList';

const NAMES = { responses: 'answers', 'non-responders': 'unanswered', breakdown: 'groups' };
const RECRUITMENT_NAMES = { ...NAMES, responses: 'applicants', 'non-responders': 'unapplied' };

const nameOf = (post, list) => (post.type === 'recruitment' ? RECRUITMENT_NAMES : NAMES)[list] ?? list;

const isOfPeople = ({ list }) => list === 'responses' || list === 'non-responders';

const groupRows = ({ groups, others }) =>
  [...groups, { id: NO_GROUP, ...others }]
    .filter(({ audienceSize }) => audienceSize > 0)
    .map((group) => ({ id: group.id, kind: 'group', group }));

/** One list serves every view, so that switching keeps the scroll position and the keyboard's focus. */
function useRows(post, view) {
  const target = targetOf(post);
  const people = useResultPeopleInfiniteQuery(
    { ...target, ...view, limit: PAGE_SIZE },
    { skip: !isOfPeople(view) },
  );
  const breakdown = useBreakdownQuery(target, { skip: view.list !== 'breakdown' });
  const safety = useSafetyQuery(target, { skip: view.list !== 'safety' });
  const tally = useTallyQuery(target);
  const personRow = (person) => ({
    id: person.id,
    person,
    response: view.list === 'responses' ? person : null,
  });
  const [query, rowsOf] = {
    summary: [tally, () => []],
    safety: [safety, safetyRows],
    breakdown: [breakdown, groupRows],
  }[view.list] ?? [people, (pages) => itemsOf(pages).map(personRow)];
  const data = usableData(query);
  return { query, rows: data ? rowsOf(data) : [], tally: usableData(tally) };
}

function SafetyHead({ post, tally }) {
  return (
    <>
      <SafetyFigures post={post} tally={tally} />
      <Uncounted tally={tally} />
    </>
  );
}

/** The tally, and the people or groups behind it. `chosen` and `view` are those of views.js. */
export function ResultLists({ post, view, chosen, onChoose }) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState(null);
  const { query, rows, tally } = useRows(post, view);
  const { list, ...filters } = view;
  const lists = listsOf(post);
  const isTallyAbove = lists[0] === 'responses';
  const isTallyInList = list === 'summary' || (post.type === 'safety' && list === 'breakdown');
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  const tallyCard = <TallyCard standsAlone post={post} />;

  function renderItem(row) {
    const group = row.group && { id: row.group.id ?? NO_GROUP, name: wordGroup(t, post, row.group) };
    const pile = { groupId: group?.id ?? view.groupId, hasAccount: view.hasAccount };
    const showWaiting = () => onChoose({ list: 'non-responders', group, onPaper: false, search: '' });
    if (row.person)
      return (
        <PersonResult
          post={post}
          person={row.person}
          response={row.response}
          onEnter={(first) => setEntry({ first, pile })}
        />
      );
    if (row.kind === 'group')
      return <GroupResult post={post} group={row.group} onShowWaiting={showWaiting} />;
    return <SafetyRow post={post} row={row} onShowWaiting={showWaiting} />;
  }

  const hasPeople = isOfPeople(view) && rows.length > 0;
  const remind = hasPeople && list === 'non-responders' && !isFiltered && (
    <RemindOthers post={post} className="grow" />
  );
  const write = hasPeople && view.hasAccount !== false && (
    <WriteToList post={post} view={view} className="grow" />
  );
  // The end of a short list is near, so its names come first.
  const isShort = tally?.audienceSize < SEARCH_FROM;

  const header = (
    <>
      {isTallyAbove && tallyCard}
      <Pills
        wrap
        label={t('results.view')}
        options={lists.map((value) => ({ value, label: t(`results.views.${nameOf(post, value)}`) }))}
        value={list}
        onChange={(value) => onChoose({ list: value })}
      />
      {isTallyInList && tallyCard}
      {!isTallyAbove && !isTallyInList && (
        <View className="flex-row flex-wrap items-center gap-2">
          <Standing post={post} />
          {tally && list !== 'safety' && (
            <Badge label={`${t('results.rate')} ${wordShare(t, post, tally)}`} />
          )}
          {tally?.scope && <ScopeNote scope={tally.scope} />}
        </View>
      )}
      {list === 'safety' && tally && <SafetyHead post={post} tally={tally} />}
      {isOfPeople(view) && <ListFilters {...{ post, tally, view, chosen, onChoose }} />}
      {(remind || (write && !isShort)) && (
        <View className="flex-row flex-wrap gap-2">
          {remind}
          {!isShort && write}
        </View>
      )}
      {rows.some(({ kind, group }) => kind === 'group' && group.shared > 0) && (
        <Text variant="caption" className="px-1">
          {t('results.overlap')}
        </Text>
      )}
    </>
  );
  const empty = list !== 'summary' && (
    <EmptyState icon="people" title={t(`results.empty.${isFiltered ? 'matching' : nameOf(post, list)}`)} />
  );
  return (
    <>
      <PagedList
        query={query}
        items={rows}
        renderItem={renderItem}
        estimatedItemSize={90}
        empty={empty}
        header={header}
        afterRows={isShort && write}
      />
      {entry && <EntrySheet post={post} {...entry} onClose={() => setEntry(null)} />}
    </>
  );
}
