const TIMEOUT_MS = 10_000;

export function createSms({ SMS_WEBHOOK_URL }) {
  return {
    async send({ to, text }) {
      const reply = await fetch(SMS_WEBHOOK_URL, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await reply.body?.cancel();
      if (!reply.ok) throw Object.assign(new Error('The SMS gateway refused.'), { code: reply.status });
    },
  };
}
