import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpload } from '../../context/UploadProgressContext';
import { LIMITS } from '../../domain/limits';
import { isShownInline, sizeInWords } from '../../domain/storage';
import { useIsOffline } from '../../store/connection';
import { pickDocument, pickPhoto } from '../../utils/pickFile';
import { Button, IconButton } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { useDiscardUploads } from './useDraft';

export function AttachmentsField({ form, isUploading, onUploading }) {
  const { t } = useTranslation();
  const upload = useUpload();
  const discardUploads = useDiscardUploads();
  const files = useWatch({ control: form.control, name: 'attachments' });
  const isFull = files.length >= LIMITS.attachmentsPerPost;
  const adding = {
    small: true,
    variant: 'tinted',
    tone: 'neutral',
    disabled: useIsOffline() || isFull || isUploading,
  };

  async function attach(pick) {
    const file = await pick();
    if (!file) return;
    onUploading(true);
    const stored = await upload({ url: '/attachments', file }).finally(() => onUploading(false));
    form.setValue('attachments', [...form.getValues('attachments'), stored]);
  }

  function remove(file) {
    form.setValue(
      'attachments',
      files.filter(({ id }) => id !== file.id),
    );
    discardUploads([file]);
  }

  return (
    <Field hint={isFull && t('composer.attachmentsFull', { max: LIMITS.attachmentsPerPost })}>
      {files.map((file) => (
        <View key={file.id} className="flex-row items-center gap-3 pb-1">
          <IconTile name={isShownInline(file.mimeType) ? 'image' : 'document-text'} />
          <View className="flex-1">
            <Text variant="label">{file.name}</Text>
            <Text variant="caption">{sizeInWords(file.sizeBytes)}</Text>
          </View>
          <IconButton
            icon="close"
            colour="quiet"
            label={t('composer.removeAttachment', { name: file.name })}
            onPress={() => remove(file)}
          />
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button {...adding} icon="image" label={t('composer.addPhoto')} onPress={() => attach(pickPhoto)} />
        <Button
          {...adding}
          icon="document-text"
          label={t('composer.addPdf')}
          onPress={() => attach(pickDocument)}
        />
      </View>
    </Field>
  );
}
