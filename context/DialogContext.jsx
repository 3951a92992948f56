import { NavigationContainerRefContext } from '@react-navigation/native';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../components/ui/Button';
import { Overlay } from '../components/ui/Overlay';
import { EmptyState } from '../components/ui/states';

const DialogContext = createContext(null);

/** Gives `confirm({title, body, confirmLabel, cancelLabel, tone, icon})`, which resolves to true or false. */
export function useConfirm() {
  const show = useContext(DialogContext);
  const navigation = useContext(NavigationContainerRefContext);
  return (question) =>
    new Promise((resolve) => {
      // The browser's Back, or being removed, can take away the screen that asked.
      const askedOn = navigation.getCurrentRoute()?.key;
      const stopWatching = navigation.addListener('state', () => {
        if (navigation.getCurrentRoute()?.key !== askedOn) onAnswer(false);
      });
      function onAnswer(confirmed) {
        stopWatching();
        show(null);
        resolve(confirmed);
      }
      show({ ...question, onAnswer });
    });
}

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
  const [question, setQuestion] = useState(null);
  return (
    <DialogContext value={setQuestion}>
      {children}
      {question && <Dialog {...question} />}
    </DialogContext>
  );
}
