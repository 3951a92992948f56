import { notificationSettingsInput, pushTokenInput } from '../../../domain/deliveryInputs.js';

export const readSettings = async (db, member) =>
  (await db.one('SELECT push, messages FROM notification_settings WHERE membership_id = $1', [
    member.id,
  ])) ?? { push: true, messages: true };

export const saveSettings = (db, member, { push, messages }) =>
  db.one(
    `INSERT INTO notification_settings AS s (community_id, membership_id, push, messages)
     VALUES ($1, $2, coalesce($3, true), coalesce($4, true))
     ON CONFLICT (membership_id) DO UPDATE SET push = coalesce($3, s.push), messages = coalesce($4, s.messages)
     RETURNING push, messages`,
    [member.communityId, member.id, push, messages],
  );

export const settingsRoutes = [
  {
    method: 'post',
    path: '/push-tokens',
    access: 'user',
    summary: "Register this device's push token, which lasts as long as the session",
    body: pushTokenInput,
    handle: ({ push, session, body }) => push.register(session, body),
  },
  {
    method: 'delete',
    path: '/push-tokens',
    access: 'user',
    summary: "Forget one of the caller's push tokens",
    body: pushTokenInput.partial({ platform: true }),
    handle: ({ push, session, body }) => push.unregister(session, body),
  },
  {
    method: 'get',
    path: '/notification-settings',
    access: 'member',
    summary: 'Read how the caller is told of posts',
    handle: ({ db, member }) => readSettings(db, member),
  },
  {
    method: 'patch',
    path: '/notification-settings',
    access: 'member',
    summary: 'Turn push or e-mail and SMS on or off, except for urgent posts and safety checks',
    body: notificationSettingsInput,
    handle: ({ db, member, body }) => saveSettings(db, member, body),
  },
];
