import { i18n } from './i18n';

/** A refusal that the app makes itself, shaped like the server's so that it is shown the same way. */
export const localRefusal = (code, values) => ({
  status: 0,
  code,
  message: i18n.t(`errors.${code}`, values),
});
