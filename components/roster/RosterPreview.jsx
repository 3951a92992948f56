import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { SendingNotice } from '../sending/SendingNotice';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { List } from '../ui/List';
import { MenuRow } from '../ui/MenuRow';
import { MovingRows, SettledRow } from '../ui/MovingRows';
import { Pills } from '../ui/Pills';
import { Screen } from '../ui/Screen';
import { useAction } from '../ui/useAction';
import { ColumnChoice } from './ColumnChoice';
import { ImportOptions } from './ImportOptions';
import { MissingPeople } from './MissingPeople';
import { KINDS, kindOf, RosterRow } from './RosterRow';
import { onlyInvites, RosterSummary } from './RosterSummary';
import { SheetChoice } from './SheetChoice';
import { useAnswers } from './useAnswers';
import { changesSomething, useImport } from './useImport';

function actionOf(outcome) {
  if (outcome.invited > 0) return onlyInvites(outcome) ? 'send' : 'importAndSend';
  return changesSomething(outcome) ? 'import' : 'nothingToDo';
}

function Warnings({ preview: { rows, refusal }, answers }) {
  const { t } = useTranslation();
  const [unusable, waiting] = ['unusable', 'waiting'].map(
    (cause) => rows.filter(({ leftOutAs }) => leftOutAs === cause).length,
  );
  return (
    <>
      {refusal && <Callout tone="danger" icon="warning" text={refusal} />}
      {unusable > 0 && (
        <Callout tone="attention" icon="warning" text={t('roster.problems', { count: unusable })} />
      )}
      {waiting > 0 && (
        <Callout tone="attention" icon="help-circle" text={t('roster.waiting', { count: waiting })}>
          {answers.waitingOnOne > 1 && (
            <Button
              small
              label={t('roster.allSame', { count: answers.waitingOnOne })}
              onPress={answers.takeOnlyCandidates}
            />
          )}
        </Callout>
      )}
    </>
  );
}

/** `onReread(changes)` has the roster previewed again with those options changed in its `source`. */
export function RosterPreview({ source, preview, onReread, onBack, onImported }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const answers = useAnswers(source, preview.rows);
  const importRoster = useImport({ source, preview, onReread, onImported });
  const [onSwitch, isRereading] = useAction(onReread);
  const [chosenKind, setChosenKind] = useState();
  const [showsMissing, setShowsMissing] = useState(false);
  const { missing, outcome } = preview;
  if (showsMissing)
    return (
      <MissingPeople
        missing={missing}
        source={source}
        onReread={onReread}
        onClose={() => setShowsMissing(false)}
      />
    );

  const rowsOf = (kind) => preview.rows.filter((row) => kindOf(row) === kind);
  const kinds = KINDS.filter((kind) => rowsOf(kind).length > 0);
  const kind = kinds.find((each) => each === chosenKind);
  const counted = (label, { length }) => t('invites.counted', { label, number: length });
  const filters = [
    { label: counted(t('common.all'), preview.rows) },
    ...kinds.map((value) => ({ value, label: counted(t(`roster.kind.${value}`), rowsOf(value)) })),
  ];
  const leavers = outcome.left + outcome.childrenLeft;
  const choices = { source, preview, onReread, onSwitch };

  return (
    <Screen
      title={t('roster.previewTitle')}
      scroll={false}
      onBack={onBack}
      footer={
        // A double tap that applies the answers must not go on to import.
        <MovingRows ids={answers.areUnapplied ? ['answers'] : []}>
          <SettledRow>
            {answers.areUnapplied ? (
              <Button
                label={t('roster.applyAnswers')}
                disabled={isOffline}
                onPress={() => onReread({ answers: answers.all })}
              />
            ) : (
              <Button
                label={t(`roster.${actionOf(outcome)}`, { count: outcome.invited })}
                disabled={isOffline || isRereading || Boolean(preview.refusal) || !changesSomething(outcome)}
                onPress={importRoster}
              />
            )}
          </SettledRow>
        </MovingRows>
      }
    >
      <List
        items={(kind ? [kind] : kinds).flatMap(rowsOf)}
        keyExtractor={({ key }) => key}
        estimatedItemSize={140}
        header={
          <>
            <RosterSummary preview={preview} />
            <Warnings preview={preview} answers={answers} />
            {outcome.invited > 0 && <SendingNotice beforeInviting />}
            {preview.sheets.length > 1 && <SheetChoice {...choices} />}
            <ColumnChoice {...choices} />
            {missing.length > 0 && (
              <MenuRow
                icon="person-remove"
                tone={leavers > 0 ? 'danger' : 'neutral'}
                label={t('roster.missing.title', { count: missing.length })}
                detail={
                  leavers > 0 ? t('roster.missing.leave', { number: leavers }) : t('roster.missing.stay')
                }
                onPress={() => setShowsMissing(true)}
              />
            )}
            <ImportOptions {...choices} />
            {kinds.length > 1 && (
              <Pills label={t('roster.show')} options={filters} value={kind} onChange={setChosenKind} />
            )}
          </>
        }
        renderItem={(row) => <RosterRow row={row} answerTo={answers.answerTo} onAnswer={answers.onAnswer} />}
      />
    </Screen>
  );
}
