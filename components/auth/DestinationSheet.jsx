import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDeletion } from '../../context/DialogContext';
import {
  useRemoveDestinationMutation,
  useRequestDestinationCodeMutation,
  useSaveDestinationMutation,
} from '../../store/auth';
import { newClientId } from '../../utils/clientId';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { CodeForm } from './CodeForm';
import { DestinationForm } from './DestinationForm';

/** Adds, changes or removes the account's `email` or `phone`. */
export function DestinationSheet({ kind, removable, onClose }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const [requestCode] = useRequestDestinationCodeMutation();
  const [save] = useSaveDestinationMutation();
  const [remove] = useRemoveDestinationMutation();
  const [clientId] = useState(newClientId);
  const [destination, setDestination] = useState('');
  const [sentTo, setSentTo] = useState(null);

  async function finish(request) {
    await request.unwrap();
    onClose();
    showSuccess(t('common.saved'));
  }
  const sendTo = (address) => requestCode({ destination: address, kind, clientId }).unwrap();
  const openCodeStep = () => setSentTo(destination);
  const removal = t(`account.remove.${kind}`, { returnObjects: true });
  async function askToRemove() {
    if (await confirmDeletion(removal.title, removal.body)) await finish(remove(kind));
  }

  return (
    <Sheet title={t(`account.set.${kind}`)} onClose={onClose}>
      {sentTo ? (
        <CodeForm
          destination={sentTo}
          clientId={clientId}
          submitLabel={t('common.save')}
          onSubmit={(code) => finish(save({ destination: sentTo, kind, clientId, code }))}
          onResend={() => sendTo(sentTo)}
          onBack={() => setSentTo(null)}
        />
      ) : (
        <>
          <DestinationForm
            autoFocus
            kind={kind}
            value={destination}
            onChange={setDestination}
            onSend={() => sendTo(destination).then(openCodeStep)}
            onHaveCode={openCodeStep}
          />
          {removable && (
            <Button small variant="plain" tone="danger" label={removal.label} onPress={askToRemove} />
          )}
        </>
      )}
    </Sheet>
  );
}
