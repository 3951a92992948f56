import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicantRow } from '../../../components/joining/ApplicantRow';
import { AttachSheet } from '../../../components/joining/AttachSheet';
import { Decision } from '../../../components/joining/Decision';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ChoiceRow } from '../../../components/ui/ChoiceRow';
import { PagedList } from '../../../components/ui/List';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { itemsOf } from '../../../store/api';
import { useDirectorySummaryQuery } from '../../../store/households';
import { useJoinRequestsInfiniteQuery } from '../../../store/joining';
import { toggled } from '../../../utils/toggled';

export function JoinRequests({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  // Ids rather than "all", so that someone who applies after the ticking is never approved unseen.
  const [tickedIds, setTickedIds] = useState([]);
  const [attached, setAttached] = useState({});
  const [attaching, setAttaching] = useState(null);
  const hasListed = useDirectorySummaryQuery({ communityId }).currentData?.uses.listed;
  const query = useJoinRequestsInfiniteQuery({ communityId });
  const ids = itemsOf(query.currentData).map(({ id }) => id);
  const chosenIds = ids.filter((id) => tickedIds.includes(id));
  // Someone who was declined before is approved only on their own tick.
  const allIds = itemsOf(query.currentData)
    .filter(({ declinedAt }) => !declinedAt)
    .map(({ id }) => id);
  const areAllChosen = allIds.every((id) => chosenIds.includes(id));

  return (
    <Screen
      title={t('joinRequests.title')}
      scroll={false}
      footer={chosenIds.length > 0 && <Decision requestIds={chosenIds} attached={attached} />}
    >
      <PagedList
        query={query}
        estimatedItemSize={150}
        header={
          ids.length > 0 && (
            <>
              <Callout tone="amber" icon="shield-checkmark" text={t('joinRequests.hint')} />
              {allIds.length > 1 && (
                <ChoiceRow
                  multiple
                  label={t('joinRequests.selectAll', { count: allIds.length })}
                  checked={areAllChosen}
                  onPress={() => setTickedIds(areAllChosen ? [] : [...new Set([...chosenIds, ...allIds])])}
                />
              )}
            </>
          )
        }
        renderItem={(request) => (
          <ApplicantRow
            request={request}
            checked={chosenIds.includes(request.id)}
            attached={attached}
            onAttach={hasListed || request.listedMatches.length > 0 ? () => setAttaching(request) : undefined}
            onToggle={() => setTickedIds(toggled(chosenIds, request.id))}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t('joinRequests.emptyTitle')}
            body={t('joinRequests.emptyBody')}
          >
            <Button
              small
              variant="tinted"
              icon="qr-code"
              label={t('joinLinks.title')}
              onPress={() => navigation.popTo('JoinLinks')}
            />
          </EmptyState>
        }
      />
      {attaching && (
        <AttachSheet
          request={attaching}
          chosen={attached[attaching.id]}
          takenIds={ids.flatMap((id) => attached[id]?.id ?? [])}
          onChoose={(member) => {
            setAttached({ ...attached, [attaching.id]: member });
            setAttaching(null);
          }}
          onClose={() => setAttaching(null)}
        />
      )}
    </Screen>
  );
}
