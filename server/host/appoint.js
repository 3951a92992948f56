import { ensureAccount } from '../features/auth/account.js';
import { logAction } from '../features/members/actionLog.js';
import { admitMembers } from '../features/members/admission.js';
import { requireDestination } from '../platform/destination.js';
import { HostError } from '../platform/hostError.js';
import { Refusal } from '../platform/refusal.js';
import { translator } from '../platform/translate.js';
import { findCommunity } from './findCommunity.js';

async function admitAsAdministrator(services, { community: idOrName, contact }) {
  const { channel, destination } = requireDestination(contact, services);
  return services.db.transaction(async (tx) => {
    const community = await findCommunity(tx, idOrName);
    const userId = await ensureAccount(tx, { channel, destination });
    const [membership] = await admitMembers(services, tx, community.id, [
      { userId, role: 'admin', displayName: '', groupIds: [] },
    ]);
    await logAction(tx, { id: null, communityId: community.id }, 'host_appointed', {
      subjectId: membership.id,
    });
    return { name: community.name, destination };
  });
}

/** Makes someone an administrator, whether or not they have an account or belong to the community yet. */
export const appointAdministrator = (services, appointment) =>
  admitAsAdministrator(services, appointment).catch((error) => {
    throw error instanceof Refusal
      ? new HostError(translator('en')(`errors.${error.code}`, error.values))
      : error;
  });
