import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { useDirectoryWording } from '../members/useMemberWording';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { ShortList } from '../ui/MovingRows';
import { ChildSheet } from './ChildSheet';

/** A household's children. While it has none, there is only the button that adds one. */
export function Children({ household: { id: householdId, children } }) {
  const { t } = useTranslation();
  const wording = useDirectoryWording();
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState(null);
  const open = children.find(({ id }) => id === openId);
  return (
    <View className="gap-2">
      {children.length > 0 && (
        <Section title={t('fields.childIds')}>
          <ShortList ids={children.map(({ id }) => id)} className="gap-2">
            {children.map((child) => (
              <MenuRow
                key={child.id}
                icon="happy"
                tone="amber"
                {...wording.children(child)}
                onPress={() => setOpenId(child.id)}
              />
            ))}
          </ShortList>
        </Section>
      )}
      <Button
        small
        variant="tinted"
        icon="add"
        className="self-start"
        label={t('children.add')}
        disabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <ChildSheet householdId={householdId} onClose={() => setIsAdding(false)} />}
      {open && <ChildSheet child={open} onClose={() => setOpenId(null)} />}
    </View>
  );
}
