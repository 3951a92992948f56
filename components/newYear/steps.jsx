import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { toggled } from '../../utils/toggled';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { ChosenPeople, MemberChecklist } from './ChosenPeople';
import { hasChildren } from './useNewYearDraft';

export function GroupsStep({ groups, draft, change }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout text={t('newYear.intro')} />
      <Toggle
        label={t('newYear.renew')}
        detail={t('newYear.renewDetail')}
        value={draft.renewGroups}
        onChange={(renewGroups) => change({ renewGroups })}
      />
      <GroupPicker
        offerAll
        label={t('fields.archiveGroupIds')}
        hint={t('newYear.archiveHint')}
        groups={groups}
        value={draft.archiveGroupIds}
        onChange={(archiveGroupIds) => change({ archiveGroupIds })}
      />
    </>
  );
}

function DisregardedGroups({ groups, withChildren, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = groups.filter((group) => value.includes(group.id)).map((group) => group.name);
  const close = () => setIsOpen(false);
  return (
    <Callout icon="heart" text={t(withChildren ? 'newYear.sparingChildren' : 'newYear.sparing')}>
      <MenuRow
        label={t('fields.disregardedGroupIds')}
        detail={names.join(t('common.separator')) || t('newYear.none')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('fields.disregardedGroupIds')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <GroupPicker
            offerAll
            hint={t('newYear.disregardedHint')}
            groups={groups}
            value={value}
            onChange={onChange}
          />
        </Sheet>
      )}
    </Callout>
  );
}

export function LeaversStep({ groups, draft, change }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  return (
    <>
      <GroupPicker
        label={t('fields.leaverGroupIds')}
        hint={t('newYear.leaverGroupsHint')}
        groups={groups}
        value={draft.leaverGroupIds}
        onChange={(leaverGroupIds) => change({ leaverGroupIds })}
      />
      {draft.leaverGroupIds.length > 0 && (
        <DisregardedGroups
          withChildren={groups.some(hasChildren)}
          groups={groups.filter((group) => !draft.leaverGroupIds.includes(group.id))}
          value={draft.disregardedGroupIds}
          onChange={(disregardedGroupIds) => change({ disregardedGroupIds })}
        />
      )}
      <ChosenPeople
        title={t('fields.leaverIds')}
        hint={t('newYear.leaversHint')}
        barred={[profile, ...draft.newAdmins, ...Object.values(draft.leaders).flat()]}
        value={draft.leavers}
        onChange={(leavers) => change({ leavers })}
      />
    </>
  );
}

export function RegroupStep({ draft, change }) {
  const { t } = useTranslation();
  return (
    <>
      <Toggle
        label={t('newYear.ask')}
        detail={t('newYear.askDetail')}
        value={draft.askToRegroup}
        onChange={(askToRegroup) => change({ askToRegroup })}
      />
      {draft.askToRegroup && (
        <Toggle
          label={t('newYear.announce')}
          detail={t('newYear.announceDetail')}
          value={draft.announces}
          onChange={(announces) => change({ announces })}
        />
      )}
      {draft.askToRegroup && draft.announces && (
        <TextField
          multiline
          label={t('newYear.message')}
          maxLength={LIMITS.body}
          value={draft.message}
          onChangeText={(message) => change({ message })}
        />
      )}
    </>
  );
}

export function AdminsStep({ draft, change }) {
  const { t } = useTranslation();
  return (
    <>
      <ChosenPeople
        title={t('fields.newAdminIds')}
        hint={t('newYear.newAdminsHint')}
        filter={{ role: 'member', reach: 'account' }}
        barred={draft.leavers}
        value={draft.newAdmins}
        onChange={(newAdmins) => change({ newAdmins })}
      />
      <Section title={t('fields.retiringAdminIds')} hint={t('newYear.retiringHint')}>
        <MemberChecklist
          filter={{ role: 'admin' }}
          checkedIds={draft.retiringAdminIds}
          onToggle={({ id }) => change({ retiringAdminIds: toggled(draft.retiringAdminIds, id) })}
        />
      </Section>
    </>
  );
}
