import pino from 'pino';

// Errors from the database and mail servers quote addresses and users' text, so messages are left out.
const withoutMessage = (error) => ({
  type: error.constructor.name,
  code: error.code,
  constraint: error.constraint,
  frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
});

const withMessage = (error) => ({ message: error.message, ...withoutMessage(error) });

export const createLog = (level) =>
  pino({
    level,
    base: null,
    serializers: { err: level === 'debug' ? withMessage : withoutMessage },
  });
