import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { needsTargetName } from '../../domain/notices';
import { itemsOf } from '../../store/api';
import { useNoticeChildrenQuery, useNoticesInfiniteQuery } from '../../store/notices';
import { FormControl, FormText } from '../ui/form';
import { Pills } from '../ui/Pills';
import { Field } from '../ui/TextField';

const MOST_OFFERED = 4;
const TYPED = 'typed';

/** The names in the member's latest notices, so that each is typed once. */
function EarlierNames({ value, onChange }) {
  const { t } = useTranslation();
  const { currentData } = useNoticesInfiniteQuery({ communityId: useCommunity().communityId, mine: true });
  const typed = itemsOf(currentData).filter(({ childId }) => !childId);
  const names = new Set(typed.map(({ targetName }) => targetName.trim()));
  names.delete('');
  if (names.size === 0) return null;
  return (
    <Pills
      wrap
      label={t('notices.earlierNames')}
      options={[...names].slice(0, MOST_OFFERED).map((name) => ({ value: name, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}

/** Whom a notice is about: one of the household's children, or a name that is typed. */
export function TargetField({ control }) {
  const { t } = useTranslation();
  const children =
    useNoticeChildrenQuery({ communityId: useCommunity().communityId }).currentData?.items ?? [];
  const { value: childId, onChange: setChildId } = useController({ control, name: 'childId' }).field;
  const reason = useWatch({ control, name: 'reason' });
  const { field: name, fieldState } = useController({ control, name: 'targetName' });
  const [choseTyping, setChoseTyping] = useState(false);
  // Where there are children to pick, the name field waits until it is asked for.
  const isTyping = !childId && (children.length === 0 || choseTyping || name.value !== '');
  const label = t('fields.targetName');

  function choose(value) {
    setChoseTyping(value === TYPED);
    setChildId(value === TYPED ? null : value);
  }

  return (
    <>
      {children.length > 0 && (
        <Field
          label={t('fields.childId')}
          error={fieldState.error && !childId && !isTyping ? t('answer.chooseOne') : undefined}
        >
          <Pills
            wrap
            label={t('fields.childId')}
            options={[
              ...children.map(({ id, name }) => ({ value: id, label: name })),
              { value: TYPED, label: t('notices.typeName') },
            ]}
            value={isTyping ? TYPED : childId}
            onChange={choose}
          />
        </Field>
      )}
      {isTyping && (
        <View className="gap-2">
          <FormText
            control={control}
            name="targetName"
            label={needsTargetName(reason) ? label : t('common.optional', { label })}
            hint={t('notices.targetHint')}
          />
          <FormControl as={EarlierNames} control={control} name="targetName" />
        </View>
      )}
    </>
  );
}
