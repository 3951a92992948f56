import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useGroups } from '../../store/groups';
import { GroupPicker } from '../groups/GroupPicker';
import { useAudienceName } from '../posts/useAudienceName';
import { Pills } from '../ui/Pills';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { ChosenPeople } from './ChosenPeople';
import { Recipients } from './Recipients';

function SentTo({ post }) {
  const { t } = useTranslation();
  return <Text className="px-1">{t('composer.sentTo', { audience: useAudienceName(post) })}</Text>;
}

/** `sent` is the post if it has gone out, after which its audience can only gain groups. */
export function AudienceFields({ form: { control, clearErrors }, sent }) {
  const { t } = useTranslation();
  const groups = useGroups(useCommunity().communityId).query.currentData ?? [];
  const { field: everyone } = useController({ control, name: 'audienceAll' });
  const { field: chosen, fieldState } = useController({ control, name: 'audienceGroupIds' });
  const { field: people } = useController({ control, name: 'audienceMemberIds' });
  // A group archived since the draft was begun stays in view, so that it can be unticked.
  const offered = groups
    .filter(
      ({ id, archived }) => !sent?.audienceGroupIds.includes(id) && (!archived || chosen.value.includes(id)),
    )
    .map((group) =>
      group.archived ? { ...group, name: t('composer.archived', { name: group.name }) } : group,
    );

  function chooseKind(isEveryone) {
    everyone.onChange(isEveryone);
    clearErrors('audienceGroupIds');
  }

  return (
    <Field label={t('fields.audienceAll')}>
      <View className="gap-3">
        {sent ? (
          <SentTo post={sent} />
        ) : (
          <Pills
            wrap
            label={t('fields.audienceAll')}
            options={[
              { value: true, label: t('posts.everyone') },
              { value: false, label: t('composer.chosenGroups') },
            ]}
            value={everyone.value}
            onChange={chooseKind}
          />
        )}
        {!everyone.value && !sent && people.value.length > 0 && (
          <ChosenPeople value={people.value} onChange={people.onChange} />
        )}
        {!everyone.value && (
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
        )}
        <Recipients
          audienceAll={everyone.value}
          audienceGroupIds={chosen.value}
          audienceMemberIds={people.value}
        />
      </View>
    </Field>
  );
}
