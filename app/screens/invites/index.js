import { Invitation } from './Invitation';
import { Invites } from './Invites';
import { Join } from './Join';
import { JoinLink } from './JoinLink';
import { JoinLinks } from './JoinLinks';
import { JoinRequests } from './JoinRequests';
import { RosterImport } from './RosterImport';

export default [
  { name: 'Invitation', path: 'invite/:token', component: Invitation, personal: true },
  { name: 'Join', path: 'join/:token', component: Join, personal: true },
  { name: 'Invites', path: 'invites', component: Invites, adminOnly: true },
  { name: 'RosterImport', path: 'invites/import', component: RosterImport, adminOnly: true },
  { name: 'JoinLinks', path: 'join-links', component: JoinLinks, adminOnly: true },
  { name: 'JoinLink', path: 'join-links/:linkId', component: JoinLink, adminOnly: true },
  { name: 'JoinRequests', path: 'join-requests', component: JoinRequests, adminOnly: true },
];
