import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EntryRow } from '../../../components/directory/EntryRow';
import { Children } from '../../../components/households/Children';
import { HouseholdNameSheet, JoinSheet, SplitSheet } from '../../../components/households/HouseholdSheets';
import { PersonSheet } from '../../../components/members/PersonSheet';
import { useDirectoryWording } from '../../../components/members/useMemberWording';
import { Button } from '../../../components/ui/Button';
import { Section } from '../../../components/ui/Card';
import { MenuRow } from '../../../components/ui/MenuRow';
import { Screen } from '../../../components/ui/Screen';
import { QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';
import { useHouseholdQuery } from '../../../store/households';

export function Household({ route, navigation }) {
  const { householdId } = route.params;
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const wording = useDirectoryWording();
  const isOffline = useIsOffline();
  const query = useHouseholdQuery({ communityId, id: householdId });
  const household = usableData(query);
  const [open, setOpen] = useState(null);
  const opens = (sheet) => ({ disabled: isOffline, onPress: () => setOpen(sheet) });
  const close = () => setOpen(null);

  return (
    <Screen
      typedTitle
      title={household ? wording.households(household).label : t('fields.householdId')}
      actions={household && <Button small variant="tinted" label={t('directory.edit')} {...opens('name')} />}
    >
      <QueryState query={query}>
        {() => (
          <>
            <Section title={t('households.adults')}>
              {household.members.map((adult) => (
                <EntryRow
                  key={adult.id}
                  entry={adult}
                  icon="person"
                  label={wording.nameOf(adult)}
                  detail={adult.reading}
                  onPress={() => navigation.navigate('Member', { membershipId: adult.id })}
                />
              ))}
              <Button
                small
                variant="tinted"
                icon="add"
                className="self-start"
                label={t('households.addAdult')}
                {...opens('adult')}
              />
            </Section>
            <Children household={household} />
            <View className="gap-2">
              <MenuRow
                icon="git-merge"
                tone="neutral"
                label={t('households.join')}
                detail={t('households.joinDetail')}
                {...opens('join')}
              />
              {household.members.length > 1 && (
                <MenuRow icon="git-branch" tone="neutral" label={t('households.split')} {...opens('split')} />
              )}
            </View>
            {open === 'name' && <HouseholdNameSheet household={household} onClose={close} />}
            {open === 'adult' && <PersonSheet householdId={householdId} onClose={close} />}
            {open === 'join' && <JoinSheet household={household} onClose={close} />}
            {open === 'split' && <SplitSheet household={household} onClose={close} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
