import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpload } from '../../context/UploadProgressContext';
import { LIMITS } from '../../domain/limits';
import { sizeInWords } from '../../domain/storage';
import { useIsOffline } from '../../store/connection';
import { localRefusal } from '../../utils/localRefusal';
import { forgetPickedFile } from '../../utils/pickedFiles';
import { pickDocument, pickPhotos } from '../../utils/pickFile';
import { isPhoto, PostPhoto } from '../posts/PostAttachments';
import { Button, IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ShortList } from '../ui/MovingRows';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { useDiscardUploads } from './savedDrafts';

const pickPdf = async () => [await pickDocument('application/pdf')].filter(Boolean);

const Thumbnail = ({ file }) => (
  <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-xl border border-line bg-neutral-tint">
    {isPhoto(file) ? <PostPhoto file={file} /> : <Icon name="document-text" colour="accent-ink" />}
  </View>
);

/** `children` join its row of buttons. */
export function AttachmentsField({ form, isUploading, onUploading, children }) {
  const { t } = useTranslation();
  const upload = useUpload();
  const discardUploads = useDiscardUploads();
  const files = useWatch({ control: form.control, name: 'attachments' });
  const max = LIMITS.attachmentsPerPost;
  const isFull = files.length >= max;
  const adding = {
    small: true,
    variant: 'tinted',
    tone: 'neutral',
    disabled: useIsOffline() || isFull || isUploading,
  };

  async function uploadEach(picked) {
    onUploading(true);
    for (const file of picked) {
      // A browser's picker cannot be told how many to allow.
      if (form.getValues('attachments').length >= max) throw localRefusal('attachments_full', { max });
      const stored = await upload({ url: '/attachments', file }).finally(() => forgetPickedFile(file));
      form.setValue('attachments', [...form.getValues('attachments'), stored]);
    }
  }

  const attach = (picking) => picking.then(uploadEach).finally(() => onUploading(false));

  function remove(file) {
    form.setValue(
      'attachments',
      files.filter(({ id }) => id !== file.id),
    );
    discardUploads([file]);
  }

  return (
    <Field hint={isFull && t('errors.attachments_full', { max })}>
      <ShortList ids={files.map(({ id }) => id)} className="gap-1.5">
        {files.map((file) => (
          <View key={file.id} className="flex-row items-center gap-3 pb-1">
            <Thumbnail file={file} />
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
      </ShortList>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...adding}
          icon="image"
          label={t('composer.addPhoto')}
          onPress={() => attach(pickPhotos(max - files.length, () => onUploading(true)))}
        />
        <Button
          {...adding}
          icon="document-text"
          label={t('composer.addPdf')}
          onPress={() => attach(pickPdf())}
        />
        {children}
      </View>
    </Field>
  );
}
