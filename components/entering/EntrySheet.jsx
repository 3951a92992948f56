import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { valuesOf, wordValue } from '../../domain/answerValues';
import { wordRespondent } from '../../domain/tally';
import { itemsOf } from '../../store/api';
import { targetOf, useResultPeopleInfiniteQuery } from '../../store/results';
import { showSuccess } from '../../utils/toast';
import { wordPlacing, wordRespondents } from '../results/wording';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { MenuRow } from '../ui/MenuRow';
import { MovingRows, SettledRow } from '../ui/MovingRows';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { ShowMore } from '../ui/ShowMore';
import { EmptyState, LoadingState, QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { useConfirmDiscard } from '../ui/useConfirmDiscard';
import { EntryFields } from './EntryFields';
import { useEntry } from './useEntry';
import { usePile } from './usePile';
import { useUnsavedText } from './useUnsavedText';

const MATCHES_A_PAGE = 6;

function wordEntered(t, { questions }, { person, response }) {
  const [question, ...others] = questions;
  const answer =
    question &&
    others.length === 0 &&
    wordValue(question, valuesOf(questions, response)[question.id], t('common.separator'));
  return t(answer ? 'entering.savedAs' : 'entering.saved', { name: wordRespondent(t, person), answer });
}

function skipLabelOf(isCorrection, { conflict }, { response }) {
  if (conflict) return isCorrection ? 'common.done' : 'common.next';
  return response ? 'entering.keep' : 'entering.skip';
}

/** A pile of paper is in no order, so the search goes through everyone who has not answered. */
function Matches({ post, search, onChoose }) {
  const { t } = useTranslation();
  const query = useResultPeopleInfiniteQuery({
    ...targetOf(post),
    list: 'non-responders',
    search,
    limit: MATCHES_A_PAGE,
  });
  return (
    <QueryState query={query}>
      {(pages) => (
        <View className="gap-2">
          {itemsOf(pages).map((person) => (
            <MenuRow
              key={person.id}
              label={wordRespondent(t, person)}
              detail={[person.reading, wordPlacing(t, person)].filter(Boolean).join(t('results.between'))}
              onPress={() => onChoose({ person })}
            />
          ))}
          {itemsOf(pages).length === 0 && <Text colour="quiet">{t('entering.noMatch')}</Text>}
          {query.hasNextPage && <ShowMore query={query} />}
        </View>
      )}
    </QueryState>
  );
}

function EndOfPile({ post, pile: { query, skipped, returnToSkipped }, onClose }) {
  const { t } = useTranslation();
  if (query.hasNextPage && !query.isError) return <LoadingState />;
  return (
    <QueryState query={query}>
      {() => (
        <EmptyState icon="checkmark-done" tone="success" title={t('entering.end')}>
          {skipped > 0 && (
            <Button
              variant="tinted"
              label={t('entering.returnToSkipped', { respondents: wordRespondents(t, post, skipped) })}
              onPress={returnToSkipped}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </EmptyState>
      )}
    </QueryState>
  );
}

/**
 * Enters answers for one person after another, from `first` and within `pile`, a list's filters.
 * If `first` has a response, it corrects that one and closes.
 */
export function EntrySheet({ post, first, pile: filters, onClose }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const isCorrection = Boolean(first.response);
  const pile = usePile(post, filters, first);
  const [last, setLast] = useState(null);
  const [search, setSearch] = useState({ text: '', round: 0 });
  const { shown } = pile;
  const name = shown && wordRespondent(t, shown.person);

  const wasClosed = useRef(false);
  function close() {
    wasClosed.current = true;
    onClose();
  }

  const entry = useEntry(post, shown, (entered) => {
    if (isCorrection) {
      showSuccess(wordEntered(t, post, entered));
      return close();
    }
    setLast(entered);
    pile.moveOn();
  });
  useUnsavedText(name, entry.unsavedText, wasClosed);

  const leaving = (step) => async (to) => {
    if (entry.isSaving || (entry.isChanged && !(await confirmDiscard()))) return;
    setSearch(({ round }) => ({ text: '', round: round + 1 }));
    await step(to);
  };
  const turnTo = leaving(pile.turnTo);
  const skip = isCorrection
    ? close
    : leaving(() => pile.moveOn({ isSkipped: !entry.conflict && !shown.response }));

  async function takeBack(entered) {
    await entry.takeBack(entered);
    showSuccess(t('entering.takenBack', { name: wordRespondent(t, entered.person) }));
    if (isCorrection) return close();
    setLast(null);
    pile.turnTo({ person: entered.person });
  }

  async function confirmTakingBack() {
    const words = { title: t('entering.confirmTakeBack', { name }), confirmLabel: t('entering.takeBack') };
    if (await confirm({ ...words, icon: 'arrow-undo', tone: 'danger' })) await takeBack(shown);
  }

  const showsFields = shown && !search.text;
  const takesForm = showsFields && !entry.takesOneTap && !entry.conflict;
  const minor = { small: true, variant: 'tinted', tone: 'neutral', className: 'grow' };
  const footer = showsFields && (
    <SettledRow className="flex-row flex-wrap gap-2">
      {entry.takesOneTap && !entry.conflict && (
        <Button {...minor} label={t('entering.withComment')} onPress={entry.showForm} />
      )}
      {isCorrection && !entry.conflict ? (
        <Button {...minor} tone="danger" label={t('entering.takeBack')} onPress={confirmTakingBack} />
      ) : (
        <Button {...minor} label={t(skipLabelOf(isCorrection, entry, shown))} onPress={skip} />
      )}
      {takesForm && (
        <Button
          small
          className="grow"
          label={t(isCorrection ? 'common.save' : 'entering.saveAndNext')}
          onPress={entry.save}
        />
      )}
    </SettledRow>
  );
  return (
    // The next person's buttons take the place of the last one's, where a double tap would answer for both.
    <MovingRows startsMoving ids={[search.text ? 'matches' : (shown?.person.respondentId ?? 'end')]}>
      <Sheet
        // A long form starts again at its top.
        key={post.questions.length > 1 ? shown?.person.respondentId : undefined}
        title={showsFields ? t('entering.answerOf', { name }) : t('entering.title')}
        hasUnsavedInput={entry.isChanged}
        onClose={close}
        footer={footer}
      >
        {last && last !== shown && (
          <Callout role="status" tone="success" icon="checkmark-circle" text={wordEntered(t, post, last)}>
            <SettledRow className="flex-row flex-wrap gap-2">
              <Button {...minor} label={t('entering.correct')} onPress={() => turnTo(last)} />
              <Button {...minor} label={t('entering.takeBack')} onPress={() => leaving(takeBack)(last)} />
            </SettledRow>
          </Callout>
        )}
        {!isCorrection && (
          <SearchField
            key={search.round}
            label={t('entering.search')}
            onSearch={(text) => setSearch(({ round }) => ({ text, round }))}
          />
        )}
        <SettledRow className="gap-4">
          {search.text ? (
            <Matches post={post} search={search.text} onChoose={turnTo} />
          ) : shown ? (
            <EntryFields post={post} person={shown.person} entry={entry} />
          ) : (
            <EndOfPile post={post} pile={pile} onClose={close} />
          )}
        </SettledRow>
      </Sheet>
    </MovingRows>
  );
}
