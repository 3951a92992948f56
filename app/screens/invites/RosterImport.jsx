import { RosterFlow } from '../../../components/roster/RosterFlow';

/** Opened with `{returnTo: 'Members'}`, it ends there instead of on the invitations. */
export function RosterImport({ navigation, route }) {
  const next = route.params?.returnTo === 'Members' ? 'Members' : 'Invites';
  return <RosterFlow onImported={() => navigation.popTo(next)} />;
}
