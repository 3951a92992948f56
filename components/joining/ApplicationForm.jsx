import { useTranslation } from 'react-i18next';
import { joinRequestInput } from '../../domain/invites';
import { useIsOffline } from '../../store/connection';
import { useAskToJoinMutation } from '../../store/joining';
import { GroupBadges } from '../invites/GroupBadges';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormText, useSchemaForm } from '../ui/form';
import { Text } from '../ui/Text';

export function ApplicationForm({ token, link }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [ask] = useAskToJoinMutation();
  const { control, submit, busy } = useSchemaForm({
    schema: joinRequestInput,
    defaultValues: { token, displayName: link.displayName },
    onSubmit: (values) => ask(values).unwrap(),
  });
  return (
    <Card strip="accent">
      {link.groupName ? <GroupBadges names={[link.groupName]} /> : null}
      <Text variant="heading">{link.communityName}</Text>
      <Text>{t('joining.intro')}</Text>
      <FormText
        control={control}
        name="displayName"
        label={t('joining.name')}
        hint={t('joining.nameHint')}
        autoComplete="name"
      />
      <Button label={t('joining.ask')} busy={busy} disabled={isOffline} onPress={submit} />
    </Card>
  );
}
