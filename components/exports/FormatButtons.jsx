import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { EXPORT_FORMATS } from '../../domain/exports';
import { Button } from '../ui/Button';

/** A button for each format of the file at `path`, which has no extension. */
export function FormatButtons({ path, params, disabled }) {
  const { t } = useTranslation();
  const download = useDownload();
  return (
    <View className="flex-row flex-wrap gap-2">
      {EXPORT_FORMATS.map((format) => (
        <Button
          key={format}
          small
          className="grow"
          icon="share-outline"
          label={t(`exports.saveAs.${format}`)}
          disabled={disabled}
          onPress={() => download({ url: `${path}.${format}`, params })}
        />
      ))}
    </View>
  );
}
