import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { pickDocument, pickPhoto } from '../../utils/pickFile';
import { IconButton } from '../ui/Button';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

export function AttachButton({ onPick }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isChoosing, setIsChoosing] = useState(false);

  function take(file) {
    setIsChoosing(false);
    if (file) onPick(file);
  }

  return (
    <>
      <IconButton
        icon="attach"
        label={t('chat.attach')}
        disabled={isOffline}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('chat.attach')} onClose={() => setIsChoosing(false)}>
          <MenuRow
            icon="image"
            tone="purple"
            label={t('chat.photo')}
            onPress={() => pickPhoto().then(take)}
          />
          <MenuRow
            icon="document"
            tone="purple"
            label={t('chat.file')}
            onPress={() => pickDocument().then(take)}
          />
        </Sheet>
      )}
    </>
  );
}
