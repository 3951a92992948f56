import { LIMITS, MB } from '../../domain/limits.js';
import { Refusal } from './refusal.js';

function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large')
    return new Refusal(413, 'body_too_large', { max: LIMITS.jsonBytes / MB });
  if (error.status >= 400 && error.status < 500) return new Refusal(400, 'bad_request');
  log.error({ err: error }, 'request failed');
  return new Refusal(500, 'server_error');
}

/** What HTTP replies and socket acknowledgements say about an error. */
export function errorReply(error, t, log) {
  const { status, code, values, fields, reason } = asRefusal(error, log);
  return { status, body: { error: { code, message: t(`errors.${code}`, values), fields, reason } } };
}
