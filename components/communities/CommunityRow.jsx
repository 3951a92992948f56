import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { MenuRow } from '../ui/MenuRow';
import { TYPE_LOOKS } from './typeLooks';

export function CommunityRow({ community: { id, name, type, role, unreadCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      {...TYPE_LOOKS[type]}
      label={name}
      detail={`${t(`communityTypes.${type}`)} · ${t(`roles.${role}`)}`}
      onPress={() => navigation.navigate('Community', { communityId: id })}
    >
      {unreadCount > 0 && (
        <Badge
          filled
          tone="accent"
          label={t('picker.unread', { number: unreadCount > 99 ? '99+' : unreadCount })}
        />
      )}
    </MenuRow>
  );
}
