import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '../ui/MenuRow';

export const ACCESS_LOOKS = {
  all: { icon: 'folder', tone: 'accent' },
  password: { icon: 'key', tone: 'amber' },
  admin_only: { icon: 'shield-checkmark', tone: 'purple' },
};

// Deep folders step in by less, so that their names keep room on a phone.
const indentAt = (depth) => Math.min(depth, 3) * 14 + depth * 6;

export function FolderRow({ folder: { id, name, access, locked, fileCount, depth } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    access !== 'all' && t(`folders.access.${access}.label`),
    !locked && t('folders.fileCount', { count: fileCount }),
  ];
  return (
    <View style={{ paddingLeft: indentAt(depth) }}>
      <MenuRow
        {...ACCESS_LOOKS[access]}
        {...(locked && { icon: 'lock-closed' })}
        label={name}
        detail={facts.filter(Boolean).join(' · ')}
        onPress={() => navigation.push('Folder', { folderId: id })}
      />
    </View>
  );
}
