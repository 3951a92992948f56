import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBreakdownQuery, useResultPeopleInfiniteQuery } from '../../store/results';
import { PagedList } from '../ui/List';
import { Pills } from '../ui/Pills';
import { EmptyState } from '../ui/states';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { GroupResult } from './GroupResult';
import { PersonResult } from './PersonResult';
import { RemindOthers } from './RemindOthers';
import { TallyCard } from './TallyCard';

const PAGE_SIZE = 50;
const COMMENTED = 'commented';
const QUESTION_VIEWS = { responses: 'answers', 'non-responders': 'unanswered', breakdown: 'groups' };
const RECRUITMENT_VIEWS = { responses: 'applicants', 'non-responders': 'unapplied', breakdown: 'groups' };

const asOnePage = ({ groups, others }) => ({
  pages: [{ items: [...groups, { id: 'others', ...others }].filter(({ audienceSize }) => audienceSize > 0) }],
});

/** One list serves every view, so that switching keeps the scroll position and the keyboard's focus. */
function useRows({ communityId, id: postId }, list, filter) {
  const byGroup = list === 'breakdown';
  const narrowing = filter === COMMENTED ? { commented: true } : { optionId: filter };
  const people = useResultPeopleInfiniteQuery(
    { communityId, postId, list, limit: PAGE_SIZE, ...(list === 'responses' && narrowing) },
    { skip: byGroup },
  );
  const breakdown = useBreakdownQuery({ communityId, postId }, { skip: !byGroup });
  if (!byGroup) return { query: people };
  const counted = breakdown.currentData;
  return {
    query: { ...breakdown, currentData: counted && asOnePage(counted) },
    groupsOverlap: counted?.total.shared > 0,
  };
}

/** The tally, over the people or the groups behind it. */
export function ResultLists({ post }) {
  const { t } = useTranslation();
  const [list, setList] = useState('responses');
  const [filter, setFilter] = useState();
  const { query, groupsOverlap } = useRows(post, list, filter);
  const views = post.type === 'recruitment' ? RECRUITMENT_VIEWS : QUESTION_VIEWS;
  const isFiltered = list === 'responses' && filter !== undefined;
  const isAwaiting = list === 'non-responders' && query.currentData?.pages[0].items.length > 0;

  const renderItem = (item) =>
    list === 'breakdown' ? (
      <GroupResult post={post} group={item} />
    ) : (
      <PersonResult post={post} person={item} />
    );
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      estimatedItemSize={110}
      empty={<EmptyState icon="people" title={t(`results.empty.${isFiltered ? 'matching' : views[list]}`)} />}
      header={
        <>
          <TallyCard standsAlone post={post} />
          <Pills
            wrap
            label={t('results.view')}
            options={Object.entries(views).map(([value, name]) => ({
              value,
              label: t(`results.views.${name}`),
            }))}
            value={list}
            onChange={setList}
          />
          {list === 'responses' && post.options.length > 0 && (
            <Field label={t('results.filter')}>
              <Pills
                label={t('results.filter')}
                options={[
                  { value: undefined, label: t('common.all') },
                  ...post.options.map(({ id, label }) => ({ value: id, label })),
                  { value: COMMENTED, label: t('results.commented') },
                ]}
                value={filter}
                onChange={setFilter}
              />
            </Field>
          )}
          {isAwaiting && <RemindOthers post={post} />}
          {groupsOverlap && (
            <Text variant="caption" className="px-1">
              {t('results.overlap')}
            </Text>
          )}
        </>
      }
    />
  );
}
