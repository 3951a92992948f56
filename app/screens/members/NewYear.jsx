import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChildrenStep } from '../../../components/newYear/ChildrenStep';
import { LeadersStep } from '../../../components/newYear/LeadersStep';
import { NewYearPreview } from '../../../components/newYear/NewYearPreview';
import { AdminsStep, GroupsStep, LeaversStep, RegroupStep } from '../../../components/newYear/steps';
import { useNewYearDraft } from '../../../components/newYear/useNewYearDraft';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useDates } from '../../../components/ui/useDates';
import { GOING_BACK } from '../../../components/ui/useLeaveGuard';
import { useCommunity } from '../../../context/CommunityContext';
import { useConfirm } from '../../../context/DialogContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups } from '../../../store/groups';
import {
  useLazyNewYearOutlookQuery,
  useNewYearOutlookQuery,
  useNewYearPreviewQuery,
  useStartNewYearMutation,
} from '../../../store/newYear';
import { showSuccess } from '../../../utils/toast';

const STEPS = {
  groups: GroupsStep,
  leavers: LeaversStep,
  children: ChildrenStep,
  regroup: RegroupStep,
  admins: AdminsStep,
  leaders: LeadersStep,
  preview: NewYearPreview,
};

function StepHeading({ steps, place }) {
  const { t } = useTranslation();
  const name = t(`newYear.steps.${steps[place]}`);
  const heading = t('newYear.step', { number: place + 1, total: steps.length, name });
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong" colour="accent-ink">
        {heading}
      </Text>
      <ProgressBar label={heading} fraction={(place + 1) / steps.length} />
    </>
  );
}

function Flow({ navigation, groups, outlook: { yearsBegun, lastYear } }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { communityId, profile } = useCommunity();
  const { draft, steps, place, plan, change, move, discard } = useNewYearDraft(groups, yearsBegun);
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [startNewYear, starting] = useStartNewYearMutation();
  const [readOutlook] = useLazyNewYearOutlookQuery();
  const Step = STEPS[steps[place]];
  const isPreview = Step === NewYearPreview;
  const isOvertaken = draft.yearsBegun < yearsBegun && !starting.isLoading && !starting.isSuccess;
  const importsNext = draft.awaitsRoster && !draft.retiringAdminIds.includes(profile.id);
  // The preview never changes unasked: its key is what makes a repeated request harmless.
  const preview = useNewYearPreviewQuery(
    { communityId, ...plan },
    { skip: !isPreview || isOvertaken, refetchOnReconnect: false },
  );
  const lastStart =
    lastYear &&
    t('newYear.lastYear', {
      time: dateTime(lastYear.startedAt),
      name: lastYear.startedBy || t('members.unnamed'),
    });
  const warning = lastYear?.isRecent && `${lastStart}\n${t('newYear.againWarning')}`;

  usePreventRemove(place > 0 && !isOvertaken, ({ data: { action } }) =>
    GOING_BACK.includes(action.type) ? move(-1) : navigation.dispatch(action),
  );

  function finish() {
    if (importsNext) navigation.replace('RosterImport', { returnTo: 'Members', forNewYear: true });
    else navigation.popTo('Tabs', { screen: 'Home' });
    discard();
  }

  const hasBegun = async () => (await readOutlook({ communityId })).data?.yearsBegun > draft.yearsBegun;

  async function start() {
    const { previewKey, leavers, archivedGroups, children } = preview.currentData;
    const lines = [
      warning,
      t('newYear.confirmBody', { archived: archivedGroups.length, removed: leavers.length }),
      children.leaving.length > 0 && t('newYear.confirmChildren', { count: children.leaving.length }),
    ];
    const isSure = await confirm({
      title: t('newYear.confirmTitle'),
      body: lines.filter(Boolean).join('\n'),
      confirmLabel: t('newYear.confirm'),
      tone: 'attention',
      icon: 'calendar',
    });
    if (!isSure) return;
    const { error } = await startNewYear({ communityId, ...plan, previewKey });
    if (error?.code === 'preview_outdated') preview.refetch();
    // Only the reply was lost, and the screen now says that the year has begun.
    if (error?.code === 'unreachable' && (await hasBegun())) return;
    if (error) throw error;
    finish();
    showSuccess(t('newYear.started'));
  }

  async function beginAfresh() {
    if (await confirm({ title: t('newYear.resetTitle'), confirmLabel: t('newYear.reset') })) discard();
  }

  if (isOvertaken) {
    return (
      <Screen title={t('newYear.title')}>
        <EmptyState
          icon="calendar"
          tone="success"
          title={t('newYear.alreadyStartedTitle')}
          body={[lastStart, t('newYear.draftIsOld')].filter(Boolean).join('\n')}
        >
          <Button label={t(importsNext ? 'newYear.toRoster' : 'newYear.toHome')} onPress={finish} />
        </EmptyState>
      </Screen>
    );
  }

  const step = <Step {...{ groups, draft, plan, change }} preview={preview.currentData} />;
  return (
    <Screen
      key={steps[place]}
      title={t('newYear.title')}
      onBack={place > 0 ? () => move(-1) : undefined}
      actions={
        place > 0 && (
          <Button small variant="tinted" tone="neutral" label={t('newYear.reset')} onPress={beginAfresh} />
        )
      }
      toolbar={<StepHeading steps={steps} place={place} />}
      footer={
        isPreview ? (
          <Button
            label={t('newYear.start')}
            disabled={isOffline || !preview.currentData || preview.isFetching}
            onPress={start}
          />
        ) : (
          <Button label={t('common.next')} onPress={() => move(1)} />
        )
      }
    >
      {warning && (place === 0 || isPreview) ? (
        <Callout tone="attention" icon="warning" text={warning} />
      ) : null}
      {isPreview ? <QueryState query={preview}>{() => step}</QueryState> : step}
    </Screen>
  );
}

export function NewYear({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups, query } = useGroups(communityId);
  const outlook = useNewYearOutlookQuery({ communityId });
  const awaited = [query, outlook].find(({ currentData }) => !currentData);
  if (awaited) {
    return (
      <Screen title={t('newYear.title')}>
        <QueryState query={awaited} />
      </Screen>
    );
  }
  const suggestionsFor = (group) => outlook.currentData.groups.find(({ id }) => id === group.id);
  return (
    <Flow
      navigation={navigation}
      outlook={outlook.currentData}
      groups={groups.map((group) => ({ ...suggestionsFor(group), ...group }))}
    />
  );
}
