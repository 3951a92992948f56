import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { ANSWER_PER } from '../../domain/questions';
import { Toggle } from '../ui/ChoiceRow';
import { FormControl, FormText } from '../ui/form';
import { Pills } from '../ui/Pills';
import { Field } from '../ui/TextField';
import { AskingFields } from './AskingFields';
import { QuorumField } from './QuorumField';
import { StartingPoint } from './StartingPoint';
import { useAudience, useRecipients } from './useRecipients';

function AnswerPerField({ offered, value, onChange }) {
  const { t } = useTranslation();
  const units = ANSWER_PER.filter((unit) => unit === value || offered.includes(unit));
  if (units.length < 2) return null;
  return (
    <Field label={t('fields.answerPer')} hint={value !== 'member' && t('composer.answerPer.hint')}>
      <Pills
        wrap
        label={t('fields.answerPer')}
        options={units.map((unit) => ({ value: unit, label: t(`composer.answerPer.${unit}`) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

/** How a post of any type but an announcement is answered. */
export function AnswerFields({ form, type, isOut, isAnswered }) {
  const { t } = useTranslation();
  const { can } = useCommunity();
  const { control } = form;
  const isAnonymous = useWatch({ control, name: 'anonymous' });
  // The last audience's reply stands in while the next is counted, so that the field does not come and go.
  const offered = useRecipients(useAudience(control)).query.data?.pages[0].answerPer ?? ['member'];
  return (
    <>
      {!isOut && <StartingPoint form={form} type={type} hasChildren={offered.includes('child')} />}
      <AskingFields form={form} type={type} isAnswered={isAnswered} />
      {type === 'recruitment' && (
        <FormText
          control={control}
          name="capacity"
          inputMode="numeric"
          label={t('common.optional', { label: t('fields.capacity') })}
          hint={t('composer.capacityHint')}
        />
      )}
      {!isOut && <FormControl as={AnswerPerField} control={control} name="answerPer" offered={offered} />}
      {type === 'vote' && <QuorumField control={control} />}
      {type === 'vote' && (can.postToAnyone || isAnonymous) && (
        <FormControl
          as={Toggle}
          control={control}
          name="anonymous"
          disabled={isOut}
          label={t('fields.anonymous')}
          detail={t('composer.anonymousDetail')}
        />
      )}
    </>
  );
}
