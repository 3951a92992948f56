import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { isSendKey } from '../../utils/sendKey';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldError, fieldBox } from '../ui/TextField';
import { TypefaceContext } from '../ui/typeface';
import { useColours } from '../ui/useColours';
import { AttachButton } from './AttachButton';
import { useMessageDraft } from './useMessageDraft';

// A phone's field grows with its text unaided.
const GROWING = Platform.select({ web: { fieldSizing: 'content' } });

export function MessageComposer({ roomId }) {
  const { t } = useTranslation();
  const colours = useColours();
  const typeface = useContext(TypefaceContext);
  const input = useRef(null);
  const { text, setText, file, attach, error, canSend, send, isUploading } = useMessageDraft(roomId);

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    send();
  }

  function sendByButton() {
    // A browser gives the focus to the button, which would close the keyboard after every message.
    if (!file) input.current.focus();
    send();
  }

  return (
    <>
      {file && (
        <View className="flex-row items-center gap-3">
          <IconTile name="document" tone="purple" />
          <Text variant="label" numberOfLines={2} className="flex-1">
            {file.name}
          </Text>
          <IconButton
            icon="close"
            label={t('chat.detach')}
            disabled={isUploading}
            onPress={() => attach(null)}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        {!file && <AttachButton onPick={attach} />}
        <TextInput
          ref={input}
          multiline
          aria-label={t('chat.message')}
          aria-invalid={Boolean(error)}
          placeholder={t('chat.message')}
          placeholderTextColor={colours.quiet}
          readOnly={isUploading}
          value={text}
          onChangeText={setText}
          onKeyPress={sendOnEnter}
          className={`max-h-36 min-w-0 flex-1 ${fieldBox(error)}`}
          style={{ ...typeface.regular, ...GROWING }}
        />
        <IconButton
          icon="send"
          label={t('chat.send')}
          disabled={!canSend || isUploading}
          onPress={sendByButton}
        />
      </View>
      <FieldError error={error} />
    </>
  );
}
