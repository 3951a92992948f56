import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '../../../components/exports/ExportButtons';
import { PostState } from '../../../components/posts/PostState';
import { ResultLists } from '../../../components/results/ResultLists';
import { TallyCard } from '../../../components/results/TallyCard';
import { viewOf } from '../../../components/results/views';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { hasResults } from '../../../domain/responses';
import { usePost } from '../../../store/posts';

const ON_PAPER = { list: 'non-responders', onPaper: true };

function Content({ post, ...listProps }) {
  const { t } = useTranslation();
  if (!hasResults(post)) return <EmptyState icon="bar-chart" tone="neutral" title={t('results.none')} />;
  if (!listProps.view) return <TallyCard standsAlone post={post} />;
  return <ResultLists post={post} {...listProps} />;
}

function PostResults({ postId, show }) {
  const { t } = useTranslation();
  const query = usePost(useCommunity().communityId, postId);
  const [chosen, setChosen] = useState(show === 'paper' ? ON_PAPER : {});
  const choose = (changes) => setChosen((before) => ({ ...before, ...changes }));
  const post = query.currentData;
  const isCounted = post !== undefined && hasResults(post);
  const isSealed = post?.anonymous && post.status === 'open';
  const view = isCounted && !post.anonymous ? viewOf(post, chosen) : undefined;
  return (
    <Screen
      label={post && t(`postTypes.${post.type}`)}
      title={post?.title ?? t('results.title')}
      typedTitle={post !== undefined}
      scroll={!view}
      footer={isCounted && !isSealed && post.can.followUp && <ExportButtons post={post} shown={view} />}
    >
      <PostState query={query}>
        {(shown) => <Content post={shown} view={view} chosen={chosen} onChoose={choose} />}
      </PostState>
    </Screen>
  );
}

export const Results = ({ route: { params } }) => (
  <PostResults key={params.postId} postId={params.postId} show={params.show} />
);
