import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstMissingClass, gradesOf, LARGEST_COUNTS, withAnotherClass } from '../../domain/starterGroups';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { StarterGroupSheet } from './StarterGroupSheet';
import { Stepper } from './Stepper';

function GroupChip({ group: { name, selfJoin }, className = '', onPress }) {
  const tone = selfJoin ? 'neutral' : 'purple';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-[46px] max-w-full flex-row items-center justify-center gap-1 rounded-2xl active:opacity-70 bg-${tone}-tint ${className}`}
    >
      {!selfJoin && <Icon name="lock-closed" size={16} colour="purple-ink" />}
      <Text variant="label" colour={selfJoin ? 'ink' : 'purple-ink'} className="shrink">
        {name}
      </Text>
    </Pressable>
  );
}

/** Grades differ in size, so each has its own row, and its own button for one more class. */
function GradeRow({ grade, plan, groups, onChange, children }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <View className="flex-1 flex-row flex-wrap gap-1.5">{children}</View>
      <IconButton
        icon="add"
        label={t('starter.anotherClass', { grade })}
        disabled={!firstMissingClass(groups, grade, t)}
        onPress={() => onChange(withAnotherClass(plan, grade, t))}
      />
    </View>
  );
}

export function StarterGroups({ plan, groups, onChange }) {
  const { wanted, counts, edits } = plan;
  const { t } = useTranslation();
  const [editing, setEditing] = useState(null);
  const grades = gradesOf(counts);
  const chips = (isWanted, className) =>
    groups
      .filter(isWanted)
      .map((group) => (
        <GroupChip key={group.key} group={group} className={className} onPress={() => setEditing(group)} />
      ));

  function saveEdit(key, group) {
    onChange({ edits: { ...edits, [key]: group } });
    setEditing(null);
  }

  return (
    <Card strip="accent">
      <Toggle
        label={t('starter.wanted')}
        detail={t('starter.wantedDetail')}
        value={wanted}
        onChange={(value) => onChange({ wanted: value })}
      />
      {wanted && (
        <>
          {Object.entries(counts).map(([unit, count]) => (
            <Stepper
              key={unit}
              label={t(`starter.counts.${unit}`)}
              value={count}
              max={LARGEST_COUNTS[unit]}
              onChange={(value) => onChange({ counts: { ...counts, [unit]: value } })}
            />
          ))}
          <View className="gap-2 border-t border-line pt-3">
            <Text variant="caption">{t('starter.editHint')}</Text>
            {grades.map((grade) => (
              <GradeRow key={grade} grade={grade} plan={plan} groups={groups} onChange={onChange}>
                {chips((group) => group.grade === grade, 'min-w-target grow px-1.5')}
              </GradeRow>
            ))}
            <View className="flex-row flex-wrap gap-1.5">
              {chips((group) => !grades.includes(group.grade), 'px-4')}
              <Button
                small
                variant="tinted"
                icon="add"
                label={t('common.add')}
                onPress={() => setEditing({ key: nanoid(), name: '' })}
              />
            </View>
            <Text variant="caption">{t('starter.lockHint')}</Text>
          </View>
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
