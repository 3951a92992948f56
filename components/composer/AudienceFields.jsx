import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { allowsLeadersHelp } from '../../domain/posts';
import { useGroups } from '../../store/groups';
import { GroupPicker } from '../groups/GroupPicker';
import { useAudienceName } from '../posts/useAudienceName';
import { Toggle } from '../ui/ChoiceRow';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { AddButton } from './AddButton';
import { ChosenPeople } from './ChosenPeople';
import { Recipients } from './Recipients';
import { useAudience } from './useRecipients';

function SentTo({ post }) {
  const { t } = useTranslation();
  return <Text className="px-1">{t('composer.sentTo', { audience: useAudienceName(post) })}</Text>;
}

function GroupsField({ control, sent, hasPeople }) {
  const { t } = useTranslation();
  const { communityId, can, profile } = useCommunity();
  const groups = useGroups(communityId).query.currentData ?? [];
  const { field: chosen, fieldState } = useController({ control, name: 'audienceGroupIds' });
  const [isAskedFor, setIsAskedFor] = useState(false);
  const mayChoose = ({ id, archived }) =>
    !archived && (can.postToAnyone || profile.leadsGroupIds.includes(id));
  // A group that was archived, or handed over, since the draft was begun stays in view to be unticked.
  const offered = groups
    .filter(({ id }) => !sent?.audienceGroupIds.includes(id))
    .filter((group) => mayChoose(group) || chosen.value.includes(group.id))
    .map((group) =>
      group.archived ? { ...group, name: t('composer.archived', { name: group.name }) } : group,
    );

  if (offered.length === 0 && (sent || hasPeople)) return null;
  if (hasPeople && chosen.value.length === 0 && !isAskedFor)
    return <AddButton label={t('composer.chosen.addGroups')} onPress={() => setIsAskedFor(true)} />;
  return (
    <GroupPicker
      showKind
      offerAll
      label={t(sent ? 'composer.addGroups' : 'fields.audienceGroupIds')}
      hint={groups.length === 0 && t('composer.noGroups')}
      groups={offered}
      value={chosen.value}
      onChange={chosen.onChange}
      error={fieldState.error?.message}
    />
  );
}

function LeadersHelpField({ control, type, isAnswered, sent }) {
  const { t } = useTranslation();
  const hasLeaders = useGroups(useCommunity().communityId).groups.some(
    (group) => group.leaderIds?.length > 0,
  );
  const { field } = useController({ control, name: 'leadersHelp' });
  if (!hasLeaders) return null;
  const isTooLate = isAnswered && !sent.leadersHelp;
  return (
    <Toggle
      label={t('fields.leadersHelp')}
      detail={t(isTooLate ? 'errors.leaders_help_too_late' : 'composer.leadersHelpDetail')}
      disabled={isTooLate}
      value={field.value ?? type === 'safety'}
      onChange={field.onChange}
    />
  );
}

/** `post` is the one being edited. Once it has gone out, its audience can only grow. */
export function AudienceFields({ form: { control, clearErrors }, post, isAnswered }) {
  const { t } = useTranslation();
  const { can } = useCommunity();
  const sent = post?.publishedAt ? post : undefined;
  const { field: everyone } = useController({ control, name: 'audienceAll' });
  const { field: people } = useController({ control, name: 'audienceMemberIds' });
  const [type, answerPer, isAnonymous] = useWatch({ control, name: ['type', 'answerPer', 'anonymous'] });
  const draft = { ...useAudience(control), type, answerPer, anonymous: type === 'vote' && isAnonymous };
  const hasPeople = people.value.length > 0;

  function chooseKind(isEveryone) {
    everyone.onChange(isEveryone);
    clearErrors('audienceGroupIds');
  }

  return (
    <Field label={can.postToAnyone && t('fields.audienceAll')}>
      <View className="gap-3">
        {sent && <SentTo post={sent} />}
        {!sent && (can.postToAnyone || everyone.value) && (
          <Pills
            wrap
            label={t('fields.audienceAll')}
            options={[
              { value: true, label: t('posts.everyone') },
              { value: false, label: t(hasPeople ? 'composer.chosen.kind' : 'composer.chosenGroups') },
            ]}
            value={everyone.value}
            onChange={chooseKind}
          />
        )}
        {!everyone.value && !sent && <ChosenPeople value={people.value} onChange={people.onChange} />}
        {!everyone.value && <GroupsField control={control} sent={sent} hasPeople={hasPeople} />}
        <Recipients post={draft} />
        {can.postToAnyone && !post?.byLeader && allowsLeadersHelp(draft) && (
          <LeadersHelpField {...{ control, type, isAnswered, sent }} />
        )}
      </View>
    </Field>
  );
}
