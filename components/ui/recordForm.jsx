import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from './Callout';
import { useSchemaForm } from './form';
import { Text } from './Text';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const differing = (before, after) => Object.keys(after).filter((name) => !isSame(before[name], after[name]));
const only = (names, values) => Object.fromEntries(names.map((name) => [name, values[name]]));

/**
 * A `useSchemaForm` for a saved `record`, or without one for a new record. `valuesOf(record)` gives its fields.
 * Untouched fields follow the record, and what was typed stays. `onSave(changes, values)` gets the changed
 * fields with the `revision` that they were made from, and may give the saved record if the form stays open.
 * A stale save calls the query's `refetch`; show `changedMeanwhile` with `ChangedMeanwhile`.
 */
export function useRecordForm({ schema, record, valuesOf, refetch, onSave }) {
  const saved = { values: valuesOf(record), revision: record?.revision };
  const shown = useRef(saved);
  const [changedMeanwhile, setChangedMeanwhile] = useState(null);

  const form = useSchemaForm({
    schema,
    defaultValues: saved.values,
    async onSubmit(values) {
      const typed = { ...form.getValues() };
      const { values: before, revision } = shown.current;
      const changes = record ? { ...only(differing(before, typed), values), revision } : values;
      const stored = await onSave(changes, values).catch(async (error) => {
        if (error.code === 'stale' && record) {
          await refetch?.();
          setChangedMeanwhile((known) => known ?? {});
        }
        throw error;
      });
      setChangedMeanwhile(null);
      if (stored) show({ values: valuesOf(stored), revision: stored.revision }, typed);
    },
  });

  /** Puts `newer` in the form, under whatever has been typed since it held `before`. */
  function show(newer, before) {
    const typed = only(differing(before, form.getValues()), form.getValues());
    shown.current = newer;
    form.reset(newer.values, { keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true });
    for (const [name, value] of Object.entries(typed)) form.setValue(name, value, { shouldDirty: true });
  }

  const follow = useEffectEvent(() => {
    const { values: before, revision } = shown.current;
    if (!record || saved.revision < revision || isSame(saved, shown.current)) return;
    const typed = form.getValues();
    // A value that the form already holds is no news: it may be this form's own save, whose reply was lost.
    const news = differing(before, saved.values).filter((name) => !isSame(saved.values[name], typed[name]));
    if (news.length > 0 && (changedMeanwhile || differing(before, typed).length > 0))
      setChangedMeanwhile({ ...changedMeanwhile, ...only(news, saved.values) });
    show(saved, before);
  });
  const savedText = JSON.stringify(saved);
  useEffect(() => follow(), [savedText]);

  const { isDirty } = useFormState({ control: form.control });
  return { ...form, isDirty, changedMeanwhile };
}

/**
 * Says what someone else has saved while a `useRecordForm` was open. `fields` maps a field's name to its
 * `{label, word}`; without them the label is `fields.NAME` of the catalogue, and the value shows as it is.
 */
export function ChangedMeanwhile({ changes, fields = {} }) {
  const { t } = useTranslation();
  if (!changes) return null;
  return (
    <Callout role="alert" tone="attention" icon="warning" text={t('changedMeanwhile.title')}>
      {Object.entries(changes).map(([name, value]) => {
        const { label = t(`fields.${name}`), word = (same) => String(same ?? '') } = fields[name] ?? {};
        return (
          <Text key={name} variant="strong" colour="attention-ink">
            {t('changedMeanwhile.field', { label, value: word(value) || t('common.notSet') })}
          </Text>
        );
      })}
    </Callout>
  );
}
