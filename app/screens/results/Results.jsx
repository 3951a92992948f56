import { useTranslation } from 'react-i18next';
import { PostState } from '../../../components/posts/PostState';
import { ExportButtons } from '../../../components/exports/ExportButtons';
import { ResultLists } from '../../../components/results/ResultLists';
import { TallyCard } from '../../../components/results/TallyCard';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { hasResults } from '../../../domain/responses';
import { usePost } from '../../../store/posts';

function Content({ post }) {
  const { t } = useTranslation();
  if (!hasResults(post)) return <EmptyState icon="bar-chart" tone="neutral" title={t('results.none')} />;
  return post.anonymous ? <TallyCard standsAlone post={post} /> : <ResultLists key={post.id} post={post} />;
}

export function Results({ route }) {
  const { t } = useTranslation();
  const query = usePost(useCommunity().communityId, route.params.postId);
  const post = query.currentData;
  const isCounted = post !== undefined && hasResults(post);
  const isSealed = post?.anonymous && post.status === 'open';
  return (
    <Screen
      label={post && t(`postTypes.${post.type}`)}
      title={post?.title ?? t('results.title')}
      typedTitle={post !== undefined}
      scroll={!isCounted || post.anonymous}
      footer={isCounted && !isSealed && <ExportButtons post={post} />}
    >
      <PostState query={query}>{(shown) => <Content post={shown} />}</PostState>
    </Screen>
  );
}
