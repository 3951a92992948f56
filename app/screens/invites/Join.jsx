import { useTranslation } from 'react-i18next';
import { LinkScreen } from '../../../components/invites/LinkScreen';
import { ApplicationCard } from '../../../components/joining/ApplicationCard';
import { ApplicationForm } from '../../../components/joining/ApplicationForm';
import { useJoinLinkByTokenQuery } from '../../../store/joining';

export function Join({ route }) {
  const { token } = route.params;
  const { t } = useTranslation();
  const query = useJoinLinkByTokenQuery(token);
  return (
    <LinkScreen title={t('joining.title')} query={query} isIn={query.currentData?.joined}>
      {(link) =>
        link.request ? (
          <ApplicationCard request={link.request} />
        ) : (
          <ApplicationForm key={token} token={token} link={link} />
        )
      }
    </LinkScreen>
  );
}
