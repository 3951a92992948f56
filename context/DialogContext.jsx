import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { Overlay } from '../components/ui/Overlay';
import { EmptyState } from '../components/ui/states';

const DialogContext = createContext(null);

/** Gives `confirm({title, body, confirmLabel, cancelLabel, tone, icon})`, which resolves to true or false. */
export const useConfirm = () => useContext(DialogContext);

/** Gives `confirmDeletion(title, body)`. */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (title, body) =>
    confirm({ title, body, icon: 'trash', tone: 'danger', confirmLabel: t('common.delete') });
}

function Dialog({ title, body, confirmLabel, cancelLabel, tone = 'accent', icon = 'help-circle', onAnswer }) {
  const { t } = useTranslation();
  return (
    <Overlay overSheets label={title} onClose={() => onAnswer(false)} maxWidth={420}>
      <ScrollView>
        <EmptyState icon={icon} tone={tone} title={title} body={body} />
        <View className="flex-row flex-wrap gap-2 px-5 pb-5">
          <Button
            className="grow"
            variant="tinted"
            tone="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            className="grow"
            tone={tone}
            label={confirmLabel ?? t('common.ok')}
            onPress={() => onAnswer(true)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

export function DialogProvider({ children }) {
  const [open, setOpen] = useState(null);
  const confirm = (question) => new Promise((resolve) => setOpen({ question, resolve }));
  function answer(confirmed) {
    setOpen(null);
    open.resolve(confirmed);
  }
  return (
    <DialogContext value={confirm}>
      {children}
      {open && <Dialog {...open.question} onAnswer={answer} />}
    </DialogContext>
  );
}
