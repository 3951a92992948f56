import { ADMINS } from '../rowParts.js';

async function newYear(scene) {
  const plan = {
    archiveGroupIds: [await scene.groupId],
    leaverIds: [await scene.membershipId],
    askToRegroup: false,
  };
  const { previewKey } = await (await scene.admin).ok.post('C/new-year/preview', plan);
  return { body: { ...plan, previewKey } };
}

export default {
  'GET C/new-year': [ADMINS],
  'POST C/new-year/preview': [ADMINS, newYear],
  'POST C/new-year': [ADMINS, newYear],
};
