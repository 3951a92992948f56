import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useSetupQuery } from '../../store/communities';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Tile } from './Tile';

/** `icons` holds one for each screen that does the step. */
function Step({ name, isDone, icons }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View role="listitem" className="gap-2">
      <View className="flex-row items-center gap-3">
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          colour={isDone ? 'success-ink' : 'quiet'}
        />
        <Text variant="strong" colour={isDone ? 'quiet' : 'ink'} className="flex-1">
          {t(`setup.steps.${name}`)}
        </Text>
        {isDone && <Badge tone="success" label={t('common.done')} />}
      </View>
      {!isDone && (
        <View className="flex-row flex-wrap gap-1.5">
          {Object.entries(icons).map(([screen, icon]) => (
            <Tile
              key={screen}
              icon={icon}
              tone="accent"
              label={t(`setup.open.${screen}`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Stays until there is both a post and someone invited to read it. */
export function SetupChecklist({ hasPosts }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const setup = useSetupQuery({ communityId }, { skip: !can.manageCommunity }).currentData;
  if (!setup || (hasPosts && setup.hasInvited)) return null;
  const steps = [
    { name: 'register', isDone: true },
    { name: 'groups', isDone: setup.hasGroups, icons: { Groups: 'albums' } },
    {
      name: 'invite',
      isDone: setup.hasInvited,
      icons: { JoinLinks: 'qr-code', RosterImport: 'document-text', Invites: 'mail' },
    },
  ];
  return (
    <Card strip="success">
      <Text role="heading" aria-level={2} variant="heading">
        {t('setup.title')}
      </Text>
      <ProgressBar
        tone="success"
        label={t('setup.title')}
        fraction={steps.filter((step) => step.isDone).length / steps.length}
      />
      <View role="list" className="gap-3 pt-1">
        {steps.map((step) => (
          <Step key={step.name} {...step} />
        ))}
      </View>
    </Card>
  );
}
