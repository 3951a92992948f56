import { GatewayFault, PutOff, Undeliverable } from './failures.js';

// Mail servers keep most objections until the recipient is named, so the step alone says little.
const HOST_FAULTS = {
  login: /^53[0458]|\bauthenticat|\b[45]\.7\.8\b/i,
  quota:
    /\b[45]\.4\.5\b|\b(sending|sender|daily|hourly|account|relay|messages?|rate)[ -](quota|limit|rate)|throttl|^\d+[ -](?!.*(\.2\.2|mailbox|user)).*quota/i,
  sender: /\b[45]\.1\.[78]\b|\bsender\b|\bfrom address|\b(spf|dkim|dmarc)\b|not verified/i,
  relay:
    /\brelay(ing)? (access )?(denied|not|prohibited)|(unable|permitted) to relay|\b(helo|ehlo|client host|ip)\b|bl[ao]ck ?list|spamhaus/i,
};
const ABOUT_THE_RECIPIENT =
  /\b[45]\.(1\.([0-46]|10)|2\.\d)\b|gr[ae]ylist|mailbox|\buser\b|unknown recipient|no such recipient|invalid recipient/i;
// Without a status of the form 5.x.y, these codes mean that the address or its mailbox is no good.
const PLAIN_REFUSAL = /^(501|55[0-3])(?![ -]5\.\d)/;

function readReplyToMessage(error, to) {
  // The reply may quote the address, whose owner could name it after any of the words above.
  const words = error.response.replace(/\S*@\S*/g, '').replaceAll(`<${to.split('@')[0]}>`, '');
  const hostFault = Object.keys(HOST_FAULTS).find((reason) => HOST_FAULTS[reason].test(words));
  if (hostFault) return new GatewayFault(hostFault, error);
  if (!ABOUT_THE_RECIPIENT.test(words) && !PLAIN_REFUSAL.test(words))
    return new GatewayFault('refusing', error, { isDoubtful: true });
  if (error.responseCode < 500) return new PutOff();
  return new Undeliverable(error.command === 'DATA' ? 'message_refused' : 'address_refused');
}

/** Turns nodemailer's error about a message to `to` into one of those in failures.js. */
export function readMailError(error, to) {
  const { code, command, responseCode } = error;
  if (code === 'EAUTH') return new GatewayFault('login', error);
  if (code === 'ETLS' || /certificate/i.test(error.message)) return new GatewayFault('insecure', error);
  if (responseCode === 421 || (responseCode && command === 'CONN'))
    return new GatewayFault('refusing', error, { isCrowded: true });
  if (responseCode && ['RCPT TO', 'DATA'].includes(command)) return readReplyToMessage(error, to);
  if (responseCode && command === 'MAIL FROM') {
    const { reason } = readReplyToMessage(error, to);
    return new GatewayFault(reason in HOST_FAULTS ? reason : 'sender', error);
  }
  if (responseCode) return new GatewayFault('refusing', error);
  // nodemailer finds these two itself: a message over the server's size, and an address that SMTP cannot carry.
  if (code === 'EMESSAGE') return new Undeliverable('message_refused');
  if (code === 'EENVELOPE' && error.message.startsWith('Invalid recipient'))
    return new Undeliverable('address_refused');
  const wentSilent = error.name === 'AbortError' || /^Timeout$|closed unexpectedly/.test(error.message);
  return new GatewayFault('unreachable', error, {
    // The pool gives no command when the server hangs up before the message has begun.
    isCrowded: code === 'ECONNECTION' && !command,
    isDoubtful: wentSilent,
    mayHaveArrived: wentSilent,
  });
}
