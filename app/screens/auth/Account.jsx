import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DestinationSheet } from '../../../components/auth/DestinationSheet';
import { ExitRow } from '../../../components/auth/ExitRow';
import { LanguageSwitch } from '../../../components/auth/LanguageSwitch';
import { Section } from '../../../components/ui/Card';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { asDialled } from '../../../domain/text';
import { useHostQuery } from '../../../store/api';
import { useMeQuery } from '../../../store/auth';
import { useIsOffline } from '../../../store/connection';

const LOOKS = { email: { icon: 'mail', tone: 'accent' }, phone: { icon: 'call', tone: 'success' } };

function Destinations({ me }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const host = useHostQuery().data;
  const [editing, setEditing] = useState(null);
  const kinds = host?.offersPhone || me.phone ? ['email', 'phone'] : ['email'];
  return (
    <Section title={t('account.destinations')} hint={t('account.destinationsHint')}>
      {kinds.map((kind) => (
        <MenuRow
          key={kind}
          {...LOOKS[kind]}
          label={t(`signIn.kinds.${kind}`)}
          detail={asDialled(me[kind]) ?? t('common.notSet')}
          disabled={isOffline}
          onPress={() => setEditing(kind)}
        />
      ))}
      {editing && (
        <DestinationSheet
          kind={editing}
          removable={Boolean(me.email && me.phone)}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

export function Account() {
  const { t } = useTranslation();
  const query = useMeQuery();
  return (
    <Screen title={t('account.title')}>
      <QueryState query={query}>{(me) => <Destinations me={me} />}</QueryState>
      <Section title={t('account.language')} hint={t('account.languageHint')}>
        <LanguageSwitch />
      </Section>
      <Section title={t('account.leaving')}>
        <ExitRow way="signOut" />
        <ExitRow way="everywhere" />
        <ExitRow way="delete" />
      </Section>
    </Screen>
  );
}
