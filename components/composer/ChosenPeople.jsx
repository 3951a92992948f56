import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../store/api';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ShortList } from '../ui/MovingRows';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { useRecipients } from './useRecipients';

const NAMED_AT_FIRST = 12;

function Person({ name, onRemove }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('composer.chosen.remove', { name })}
      onPress={onRemove}
      className="min-h-target max-w-full flex-row items-center gap-1.5 rounded-card bg-neutral-tint pl-4 pr-3 active:opacity-70"
    >
      <Text variant="label" className="shrink">
        {name}
      </Text>
      <Icon name="close" size={18} colour="neutral-ink" />
    </Pressable>
  );
}

/** The members with the ids in `value`. Any who have left are taken out, since the post would be refused. */
export function ChosenPeople({ value, onChange }) {
  const { t } = useTranslation();
  // Asked about once, so that the names stay in place while some are removed.
  const [audienceMemberIds, setAudienceMemberIds] = useState(value);
  if (value.some((id) => !audienceMemberIds.includes(id))) setAudienceMemberIds(value);
  const [showsAll, setShowsAll] = useState(false);
  const { query } = useRecipients({ audienceGroupIds: [], audienceMemberIds });
  const { currentData, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const members = itemsOf(currentData);
  const people = members.filter(({ id }) => value.includes(id));
  const isWhole = Boolean(currentData) && !hasNextPage && !isFetching;
  const left = isWhole ? audienceMemberIds.length - members.length : 0;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  const keepMembers = useEffectEvent(() => onChange(people.map(({ id }) => id).sort()));
  useEffect(() => {
    if (left > 0) keepMembers();
  }, [left]);

  if (value.length === 0 && left === 0) return null;
  const shown = showsAll ? people : people.slice(0, NAMED_AT_FIRST);
  return (
    <Field label={t('composer.chosen.label', { count: value.length })} hint={t('composer.chosen.private')}>
      <ShortList ids={shown.map(({ id }) => id)} className="flex-row flex-wrap gap-2">
        {shown.map(({ id, displayName }) => (
          <Person
            key={id}
            name={displayName || t('members.unnamed')}
            onRemove={() => onChange(value.filter((other) => other !== id))}
          />
        ))}
      </ShortList>
      {shown.length < people.length && (
        <Button
          small
          variant="plain"
          className="self-start"
          label={t('composer.chosen.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
      {left > 0 && (
        <Text variant="label" colour="attention-ink" className="px-1">
          {t('composer.chosen.left', { count: left })}
        </Text>
      )}
    </Field>
  );
}
