import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { suggestedDeadline, suggestedSendingTime } from '../../domain/postDraft';
import { isQuestion } from '../../domain/posts';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl } from '../ui/form';
import { ClockField } from './ClockField';

export function SendingFields({ control, type, isOut }) {
  const { t } = useTranslation();
  const { timeZone } = useCommunity().community;
  const reminds = useWatch({ control, name: 'remindBeforeDeadline' });
  return (
    <View className="gap-2">
      <FormControl
        as={ClockField}
        control={control}
        name="deadline"
        words="composer.deadline"
        switchLabel={type === 'announcement' && t('composer.setDeadline')}
        suggest={() => suggestedDeadline(type, timeZone)}
      />
      {(isQuestion({ type }) || (type === 'recruitment' && reminds)) && (
        <FormControl
          as={Toggle}
          control={control}
          name="remindBeforeDeadline"
          label={t('fields.remindBeforeDeadline')}
        />
      )}
      {!isOut && (
        <FormControl
          as={ClockField}
          control={control}
          name="scheduledFor"
          words="composer.scheduledFor"
          switchLabel={t('composer.sendLater')}
          suggest={() => suggestedSendingTime(timeZone)}
        />
      )}
      <FormControl
        as={Toggle}
        control={control}
        name="urgent"
        label={t('fields.urgent')}
        detail={t('composer.urgentDetail')}
      />
      <FormControl as={Toggle} control={control} name="pinned" label={t('fields.pinned')} />
    </View>
  );
}
