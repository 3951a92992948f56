import { Field, fieldBox } from './TextField';

export function DateField({ label, mode = 'date', value, onChange, hint, error, className }) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <input
        type={mode}
        max={mode === 'date' ? '9998-12-31' : undefined}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 appearance-none ${fieldBox(error)}`}
      />
    </Field>
  );
}
