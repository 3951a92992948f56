import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectoryExport } from '../roster/DirectoryExport';
import { IconButton } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/**
 * What is done with the directory as a whole. Its export starts on `groupId`.
 * `onAddPerson` and `onHouseholds` are given until the community uses those, and the screen shows them itself.
 */
export function DirectoryMenu({ groupId, onAddPerson, onHouseholds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  function leaveFor(next) {
    close();
    next();
  }
  const go = (screen, params) => leaveFor(() => navigation.navigate(screen, params));

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('directory.menu')} onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <Sheet title={t('directory.menu')} onClose={close}>
          <View className="gap-2">
            <MenuRow
              icon="document-text"
              label={t('directory.import')}
              onPress={() => go('RosterImport', { returnTo: 'Members' })}
            />
            <MenuRow
              icon="download"
              tone="success"
              label={t('directory.export')}
              detail={t('directory.exportDetail')}
              onPress={() => setOpen('export')}
            />
            {onAddPerson && (
              <MenuRow
                icon="person-add"
                tone="purple"
                label={t('directory.addPerson')}
                detail={t('directory.addPersonDetail')}
                onPress={() => leaveFor(onAddPerson)}
              />
            )}
            {onHouseholds && (
              <MenuRow
                icon="home"
                tone="amber"
                label={t('households.ofMember')}
                detail={t('households.whatFor')}
                onPress={() => leaveFor(onHouseholds)}
              />
            )}
            <MenuRow
              icon="list"
              tone="neutral"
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
