import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { itemsOf } from '../../store/api';
import { targetOf, useResultPeopleInfiniteQuery } from '../../store/results';
import { ContactButton } from '../results/ContactButton';
import { PAGE_SIZE } from '../results/views';
import { wordPlacing } from '../results/wording';
import { Sheet } from '../ui/Sheet';
import { ShowMore } from '../ui/ShowMore';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { addressOf, contactOf } from './recipientWording';

const LISTS = { unread: { list: 'recipients', show: 'unread' }, unanswered: { list: 'non-responders' } };

function Unreached({ person }) {
  const { t } = useTranslation();
  const contact = contactOf(person);
  const cause = t(`followUp.states.${person.reach === 'account' ? 'opted_out' : person.reach}`);
  const details = [wordPlacing(t, person), cause, contact && addressOf(contact)];
  return (
    <View className="flex-row items-center gap-3 border-t border-line pt-3">
      <View className="flex-1">
        <Text variant="strong">{wordRespondent(t, person)}</Text>
        <Text selectable variant="caption">
          {details.filter(Boolean).join(t('results.between'))}
        </Text>
      </View>
      <ContactButton person={person} />
    </View>
  );
}

/** A reminder's `outcome`, with the names of those whom it could not reach. */
export function UnreachedSheet({ post, who, outcome, onClose }) {
  const { t } = useTranslation();
  const query = useResultPeopleInfiniteQuery({
    ...targetOf(post),
    ...LISTS[who],
    unreachable: true,
    limit: PAGE_SIZE,
  });
  return (
    <Sheet title={t('remind.unreached')} onClose={onClose}>
      <Text>{outcome}</Text>
      <QueryState query={query}>
        {(pages) => itemsOf(pages).map((person) => <Unreached key={person.id} person={person} />)}
      </QueryState>
      {query.hasNextPage && <ShowMore query={query} />}
    </Sheet>
  );
}
