import { useTranslation } from 'react-i18next';
import { RosterFlow } from '../../../components/roster/RosterFlow';

/** Opened with `{returnTo: 'Members'}`, it ends there instead of on the invitations. `forNewYear` makes it that flow's last step. */
export function RosterImport({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const next = params.returnTo === 'Members' ? 'Members' : 'Invites';
  return (
    <RosterFlow
      intro={params.forNewYear ? t('newYear.rosterIntro') : undefined}
      onImported={() => navigation.popTo(next)}
    />
  );
}
