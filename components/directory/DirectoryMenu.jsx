import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectoryExport } from '../roster/DirectoryExport';
import { IconButton } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/** What is done with the directory as a whole. Its export starts on `groupId`. */
export function DirectoryMenu({ groupId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  function go(screen) {
    close();
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('directory.menu')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={t('directory.menu')} onClose={close}>
          <View className="gap-2">
            <MenuRow icon="document-text" label={t('directory.import')} onPress={() => go('RosterImport')} />
            <MenuRow
              icon="download"
              tone="success"
              label={t('directory.export')}
              detail={t('directory.exportDetail')}
              onPress={() => setOpen('export')}
            />
            <MenuRow
              icon="list"
              tone="amber"
              label={t('fields.extraValues')}
              detail={t('extraColumns.examples')}
              onPress={() => go('ExtraColumns')}
            />
          </View>
        </Sheet>
      )}
      {open === 'export' && <DirectoryExport initialGroupId={groupId} onClose={close} />}
    </>
  );
}
