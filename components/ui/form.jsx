import { zodResolver } from '@hookform/resolvers/zod';
import { get, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { issueWording } from '../../domain/issues';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useAction } from './useAction';

/**
 * A form checked by the schema that the server uses. Gives react-hook-form's methods with `submit` and `busy`.
 * A refusal thrown by `onSubmit` shows in a toast and beside its fields, and what was typed stays.
 * Read values with `useWatch`: React Compiler does not see changes behind `watch()` or `formState`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues, resolver: zodResolver(schema, { error: issueWording(t) }) });

  function markFields(error) {
    for (const [name, message] of Object.entries(error.fields ?? {})) {
      if (get(form.getValues(), name) !== undefined) form.setError(name, { message });
    }
    throw error;
  }

  const [submit, busy] = useAction(() =>
    form
      .handleSubmit((values) => onSubmit(values))()
      .catch(markFields),
  );
  return { ...form, submit, busy };
}

/** A `Sheet` that asks before closing drops what was entered. */
export function FormSheet({ control, ...props }) {
  const { isDirty } = useFormState({ control });
  return <Sheet hasUnsavedInput={isDirty} {...props} />;
}

export function FormText({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Binds any control that takes `value`, `onChange` and `error`, such as `Toggle`, `Pills` or `DateField`. */
export function FormControl({ as: Control, control, name, ...props }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Control value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}
