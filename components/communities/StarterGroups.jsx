import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LARGEST_COUNTS } from '../../domain/starterGroups';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';
import { StarterGroupSheet } from './StarterGroupSheet';
import { Stepper } from './Stepper';

export function StarterGroups({ plan: { wanted, counts, edits, groups, change } }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  function saveEdit(key, group) {
    change({ edits: { ...edits, [key]: group } });
    setEditing(null);
  }
  return (
    <Card strip="accent">
      <Toggle
        label={t('starter.wanted')}
        detail={t('starter.wantedDetail')}
        value={wanted}
        onChange={(value) => change({ wanted: value })}
      />
      {wanted && (
        <>
          {Object.entries(counts).map(([unit, count]) => (
            <Stepper
              key={unit}
              label={t(`starter.counts.${unit}`)}
              value={count}
              max={LARGEST_COUNTS[unit]}
              onChange={(value) => change({ counts: { ...counts, [unit]: value } })}
            />
          ))}
          <View className="flex-row flex-wrap gap-2 border-t border-line pt-4">
            {groups.map((group) => (
              <Button
                key={group.key}
                small
                variant="tinted"
                tone={group.selfJoin ? 'neutral' : 'purple'}
                icon={group.selfJoin ? undefined : 'lock-closed'}
                label={group.name}
                onPress={() => setEditing(group)}
              />
            ))}
            <Button
              small
              variant="tinted"
              icon="add"
              label={t('common.add')}
              onPress={() => setEditing({ key: nanoid(), name: '', selfJoin: true })}
            />
          </View>
          <Text variant="caption">{t('starter.hint')}</Text>
        </>
      )}
      {editing && (
        <StarterGroupSheet
          group={editing}
          others={groups.filter(({ key }) => key !== editing.key)}
          onSave={(group) => saveEdit(editing.key, group)}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
