import { useTranslation } from 'react-i18next';
import { NewYearPreview } from '../../../components/newYear/NewYearPreview';
import { AdminsStep, GroupsStep, LeaversStep, RegroupStep } from '../../../components/newYear/steps';
import { useNewYearDraft } from '../../../components/newYear/useNewYearDraft';
import { Button } from '../../../components/ui/Button';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { useConfirm } from '../../../context/DialogContext';
import { useIsOffline } from '../../../store/connection';
import { useGroups } from '../../../store/groups';
import { useNewYearPreviewQuery, useStartNewYearMutation } from '../../../store/newYear';
import { showSuccess } from '../../../utils/toast';

const STEPS = Object.entries({
  groups: GroupsStep,
  leavers: LeaversStep,
  regroup: RegroupStep,
  admins: AdminsStep,
  preview: NewYearPreview,
});

function StepHeading({ number, stepName }) {
  const { t } = useTranslation();
  const heading = t('newYear.step', { number, total: STEPS.length, name: t(`newYear.steps.${stepName}`) });
  return (
    <>
      <Text role="heading" aria-level={2} variant="strong" colour="accent-ink">
        {heading}
      </Text>
      <ProgressBar label={heading} fraction={number / STEPS.length} />
    </>
  );
}

export function NewYear({ navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const { groups, query } = useGroups(communityId);
  const { draft, plan, change, move, discard } = useNewYearDraft(groups);
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const [startNewYear] = useStartNewYearMutation();
  const [stepName, Step] = STEPS[draft.step];
  const isPreview = stepName === 'preview';
  // The preview never changes unasked: its key is what makes a repeated request harmless.
  const preview = useNewYearPreviewQuery(
    { communityId, ...plan },
    { skip: !isPreview, refetchOnReconnect: false },
  );

  async function start() {
    const { previewKey, leavers, archivedGroups } = preview.currentData;
    const isSure = await confirm({
      title: t('newYear.confirmTitle'),
      body: t('newYear.confirmBody', { archived: archivedGroups.length, removed: leavers.length }),
      confirmLabel: t('newYear.confirm'),
      tone: 'attention',
      icon: 'calendar',
    });
    if (!isSure) return;
    const { error } = await startNewYear({ communityId, ...plan, previewKey });
    if (error?.code === 'preview_outdated') preview.refetch();
    if (error) throw error;
    navigation.popTo('Tabs', { screen: 'Home' });
    discard();
    showSuccess(t('newYear.started'));
  }

  async function beginAfresh() {
    if (await confirm({ title: t('newYear.resetTitle'), confirmLabel: t('newYear.reset') })) discard();
  }

  return (
    <Screen
      key={stepName}
      title={t('newYear.title')}
      onBack={draft.step > 0 ? () => move(-1) : undefined}
      actions={
        draft.step > 0 && (
          <Button small variant="tinted" tone="neutral" label={t('newYear.reset')} onPress={beginAfresh} />
        )
      }
      toolbar={<StepHeading number={draft.step + 1} stepName={stepName} />}
      footer={
        isPreview ? (
          <Button
            label={t('newYear.start')}
            disabled={isOffline || !preview.currentData || preview.isFetching}
            onPress={start}
          />
        ) : (
          <Button label={t('common.next')} disabled={!query.currentData} onPress={() => move(1)} />
        )
      }
    >
      <QueryState query={isPreview ? preview : query}>
        {() => <Step groups={groups} draft={draft} change={change} preview={preview.currentData} />}
      </QueryState>
    </Screen>
  );
}
