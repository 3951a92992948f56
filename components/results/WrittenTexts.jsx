import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { itemsOf } from '../../store/api';
import { targetOf, useResultPeopleInfiniteQuery } from '../../store/results';
import { ShowMore } from '../ui/ShowMore';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';

const TEXTS_A_PAGE = 10;

/** What people wrote for one question. */
export function WrittenTexts({ post, questionId }) {
  const { t } = useTranslation();
  const query = useResultPeopleInfiniteQuery({
    ...targetOf(post),
    list: 'responses',
    questionId,
    limit: TEXTS_A_PAGE,
  });
  return (
    <QueryState query={query}>
      {(pages) => (
        <>
          {itemsOf(pages).map((person) => (
            <View key={person.id} className="rounded-2xl bg-neutral-tint px-4 py-2">
              <Text selectable>
                {person.answers.find((answer) => answer.questionId === questionId)?.text}
              </Text>
              <Text variant="caption" colour="neutral-ink">
                {wordRespondent(t, person)}
              </Text>
            </View>
          ))}
          {query.hasNextPage && <ShowMore query={query} />}
        </>
      )}
    </QueryState>
  );
}
