import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirmDeletion } from '../../context/DialogContext';
import { useUpload } from '../../context/UploadProgressContext';
import { expenseInput, inYen } from '../../domain/accounts';
import { fiscalPeriodAround } from '../../domain/fiscalYear';
import { todayIn } from '../../domain/time';
import { expenseRoute, useDeleteExpenseMutation, useSaveExpenseMutation } from '../../store/accounts';
import { useIsOffline } from '../../store/connection';
import { newClientId } from '../../utils/clientId';
import { forgetPickedFile } from '../../utils/pickedFiles';
import { showSuccess } from '../../utils/toast';
import { Button, IconButton } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { FormControl, FormText } from '../ui/form';
import { Pills } from '../ui/Pills';
import { ChangedMeanwhile, useRecordForm } from '../ui/recordForm';
import { Screen } from '../ui/Screen';
import { useDates } from '../ui/useDates';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { ReceiptField } from './ReceiptField';

/** Corrects `expense`, or without one records a new entry. */
export function ExpenseForm({ expense, refetch }) {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirmDeletion = useConfirmDeletion();
  const upload = useUpload();
  const [saveExpense] = useSaveExpenseMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const [clientId] = useState(newClientId);
  const recovered = useRoute().params?.recoveredPhoto;
  // Undefined leaves the receipt as it is, and null removes it.
  const [newReceipt, setNewReceipt] = useState(() =>
    recovered?.uri ? { ...recovered, clientId: newClientId() } : undefined,
  );
  useEffect(() => () => forgetPickedFile(newReceipt), [newReceipt]);
  const [isPreparingReceipt, setIsPreparingReceipt] = useState(false);
  const dates = useDates();
  const expenseId = expense?.id;

  /** Returns to the period that was being read, unless the entry is outside it. */
  function finish(message, day) {
    const period = navigation.getState().routes.find(({ name }) => name === 'Accounts')?.params;
    const isInPeriod = period?.from <= day && day <= period.to;
    showSuccess(message);
    navigation.popTo('Accounts', isInPeriod ? period : fiscalPeriodAround(day, community.fiscalStartMonth));
  }

  const { control, submit, busy, isDirty, changedMeanwhile } = useRecordForm({
    schema: expenseInput,
    record: expense,
    valuesOf: ({
      date = todayIn(community.timeZone),
      amount = '',
      category = '',
      memo = '',
      receiptKey,
    } = {}) => ({
      date,
      amount: String(amount),
      category,
      memo,
      receiptKey,
    }),
    refetch,
    async onSave(changes, { date }) {
      const fields = { ...changes, ...(!expense && { clientId }), receiptClientId: newReceipt?.clientId };
      if (newReceipt)
        await upload({ ...expenseRoute(expenseId), field: 'receipt', file: newReceipt, fields });
      else
        await saveExpense({ communityId, expenseId, ...fields, removeReceipt: newReceipt === null }).unwrap();
      finish(t('common.saved'), date);
    },
  });
  useLeaveGuard(isDirty || newReceipt !== undefined);

  async function remove() {
    const { date, category, amount, revision } = expense;
    const body = t('accounts.deleteBody', { category, amount: inYen(amount) });
    if (!(await confirmDeletion(t('accounts.deleteTitle'), body))) return;
    const { error } = await deleteExpense({ communityId, expenseId, revision });
    if (error?.code === 'stale') await refetch();
    if (error) throw error;
    finish(t('accounts.deleted'), date);
  }

  const usualCategories = t('accounts.usualCategories', { returnObjects: true });
  return (
    <Screen
      title={t(expense ? 'accounts.correct' : 'accounts.add')}
      actions={
        expense && (
          <IconButton
            icon="trash-outline"
            colour="danger-ink"
            label={t('accounts.delete')}
            disabled={isOffline}
            onPress={remove}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          busy={busy}
          disabled={isOffline || isPreparingReceipt}
          onPress={submit}
        />
      }
    >
      <ChangedMeanwhile
        changes={changedMeanwhile}
        fields={{
          amount: { word: inYen },
          date: { word: dates.date },
          receiptKey: { label: t('accounts.receipt'), word: (key) => key && expense.receipt?.name },
        }}
      />
      <FormText control={control} name="amount" label={t('fields.amount')} inputMode="numeric" />
      <View className="gap-2">
        <FormText control={control} name="category" label={t('fields.category')} />
        <FormControl
          as={Pills}
          control={control}
          name="category"
          label={t('accounts.usualCategoriesLabel')}
          options={usualCategories.map((label) => ({ value: label, label }))}
        />
      </View>
      <FormControl as={DateField} control={control} name="date" label={t('fields.date')} />
      <FormText control={control} name="memo" label={t('common.optional', { label: t('fields.memo') })} />
      <ReceiptField
        expense={expense}
        value={newReceipt === undefined ? expense?.receipt : newReceipt}
        onChange={(photo) => setNewReceipt(photo && { ...photo, clientId: newClientId() })}
        onPreparing={setIsPreparingReceipt}
      />
    </Screen>
  );
}
