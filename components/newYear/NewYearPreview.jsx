import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LeaverReview } from './LeaverReview';
import { PeopleSheet } from './PeopleSheet';

const NAMES_SHOWN = 8;

function Outcome({ tone, title, names, most = Infinity, children }) {
  const { t } = useTranslation();
  return (
    <Card strip={tone} role="group" aria-label={t(title, { number: names.length })}>
      <Text variant="strong" colour={`${tone}-ink`}>
        {t(title, { number: names.length })}
      </Text>
      {names.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-1.5">
          {names.slice(0, most).map((name, place) => (
            <View key={place} className="max-w-full rounded-xl border border-line bg-page px-2.5 py-0.5">
              <Text>{name}</Text>
            </View>
          ))}
          {names.length > most && <Text>{t('newYear.andOthers', { count: names.length - most })}</Text>}
        </View>
      )}
      {children}
    </Card>
  );
}

export function NewYearPreview({ preview, draft, change }) {
  const { archivedGroups, leavers, spared, ungrouped, admins, stayingCount, scheduledPosts } = preview;
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const [sheet, setSheet] = useState(null);
  const nameOf = (person) => person.displayName || t('members.unnamed');
  const toAssign = archivedGroups.filter((group) => draft.renewGroups && !group.selfJoin);
  const asking = draft.announces ? 'newYear.willAskAndAnnounce' : 'newYear.willAsk';
  return (
    <>
      <Outcome tone="accent" title="newYear.archivedTitle" names={archivedGroups.map((group) => group.name)}>
        {archivedGroups.length > 0 && (
          <Text variant="caption">{t(draft.renewGroups ? 'newYear.willRenew' : 'newYear.willNotRenew')}</Text>
        )}
        {scheduledPosts > 0 && (
          <Callout
            tone="attention"
            icon="warning"
            text={t('newYear.scheduledPosts', { count: scheduledPosts })}
          />
        )}
      </Outcome>
      <Outcome tone="danger" title="newYear.leaversTitle" names={leavers.map(nameOf)} most={NAMES_SHOWN}>
        {spared.length > 0 && <Text variant="caption">{t('newYear.spared', { count: spared.length })}</Text>}
        {leavers.length + spared.length > 0 && (
          <Button small variant="tinted" label={t('newYear.review')} onPress={() => setSheet('leavers')} />
        )}
      </Outcome>
      <Outcome
        tone="attention"
        title="newYear.ungroupedTitle"
        names={ungrouped.map(nameOf)}
        most={NAMES_SHOWN}
      >
        {ungrouped.length > 0 && <Text variant="caption">{t('newYear.ungroupedHint')}</Text>}
        <Text variant="caption">
          {draft.askToRegroup ? t(asking, { count: stayingCount }) : t('newYear.willNotAsk')}
        </Text>
        {toAssign.length > 0 && (
          <Callout
            tone="purple"
            icon="lock-closed"
            text={t('newYear.toAssign', {
              names: toAssign.map((group) => group.name).join(t('common.separator')),
            })}
          />
        )}
        {ungrouped.length > NAMES_SHOWN && (
          <Button
            small
            variant="tinted"
            label={t('newYear.showEveryone')}
            onPress={() => setSheet('ungrouped')}
          />
        )}
      </Outcome>
      <Outcome tone="purple" title="newYear.adminsTitle" names={admins.map(nameOf)}>
        {draft.retiringAdminIds.includes(profile.id) && (
          <Callout tone="attention" icon="warning" text={t('newYear.youStepDown')} />
        )}
      </Outcome>
      {sheet === 'leavers' && (
        <LeaverReview preview={preview} draft={draft} change={change} onClose={() => setSheet(null)} />
      )}
      {sheet === 'ungrouped' && (
        <PeopleSheet
          title={t('newYear.ungroupedTitle', { number: ungrouped.length })}
          hint={t('newYear.ungroupedHint')}
          people={ungrouped}
          renderPerson={(person) => <Text className="px-1">{nameOf(person)}</Text>}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
