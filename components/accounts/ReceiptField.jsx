import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { pickPhoto } from '../../utils/pickFile';
import { Attachment } from '../files/Attachment';
import { Photo } from '../files/Photo';
import { Enlargeable } from '../files/PhotoViewer';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Field } from '../ui/TextField';

const ROW = 'flex-row flex-wrap gap-2';

function Preview({ receipt, expense }) {
  const { t } = useTranslation();
  // The key in the address keeps a replaced receipt from being drawn out of the picture cache.
  if (!receipt.uri)
    return <Attachment url={`/expenses/${expense.id}/receipt?key=${expense.receiptKey}`} file={receipt} />;
  return (
    <Enlargeable
      photos={[{ name: receipt.name, uri: receipt.uri }]}
      className="overflow-hidden rounded-2xl border-2 border-line bg-card"
    >
      <Photo label={t('transfers.photo', { name: receipt.name })} source={receipt.uri} />
    </Enlargeable>
  );
}

/** `value` is the saved receipt of `expense`, a photo just picked (which has a `uri`), or null. */
export function ReceiptField({ expense, value, onChange, onPreparing }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const [isDenied, setIsDenied] = useState(false);

  function choose(source) {
    setIsDenied(false);
    return pickPhoto(source, () => onPreparing(true), { communityId, expenseId: expense?.id })
      .finally(() => onPreparing(false))
      .then(
        (photo) => photo && onChange(photo),
        (error) => {
          if (error.code !== 'permission_denied') throw error;
          setIsDenied(true);
        },
      );
  }

  const look = { small: true, variant: 'tinted', className: 'grow' };
  return (
    <Field label={t('common.optional', { label: t('accounts.receipt') })}>
      {value && <Preview receipt={value} expense={expense} />}
      <View className={ROW}>
        <Button {...look} icon="camera" label={t('accounts.takePhoto')} onPress={() => choose('camera')} />
        <Button {...look} icon="image" label={t('accounts.choosePhoto')} onPress={() => choose('library')} />
        {value && (
          <Button
            {...look}
            tone="neutral"
            icon="close"
            label={t('accounts.removeReceipt')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isDenied && (
        <Callout role="alert" tone="attention" icon="camera" text={t('errors.permission_denied')}>
          <View className={`${ROW} justify-end`}>
            <Button
              small
              variant="plain"
              tone="attention"
              label={t('accounts.skipReceipt')}
              onPress={() => setIsDenied(false)}
            />
            <Button small tone="attention" label={t('accounts.openSettings')} onPress={openSettings} />
          </View>
        </Callout>
      )}
    </Field>
  );
}
