import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMail({ SMTP_URL, MAIL_FROM = 'no-reply@localhost' }) {
  // One pool for each job lane, so that bulk mail cannot take the connections that codes need.
  const pools = new Map();
  function poolFor(lane) {
    if (!pools.has(lane)) {
      const url = new URL(SMTP_URL);
      const defaults = {
        pool: true,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      };
      url.search = new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) });
      pools.set(lane, nodemailer.createTransport(url.href));
    }
    return pools.get(lane);
  }

  return {
    send: ({ to, subject, text, lane }) =>
      poolFor(lane).sendMail({ from: MAIL_FROM, to: { address: to }, subject, text }),
    close: () => pools.forEach((pool) => pool.close()),
  };
}
