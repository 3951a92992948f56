import { useDownload } from '../../context/UploadProgressContext';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';

/** Saves or shares the file at `url` under the community, for the days of `period`. */
export function CsvButton({ url, period: { from, to }, ...props }) {
  const download = useDownload();
  const isOffline = useIsOffline();
  return (
    <Button
      small
      variant="tinted"
      icon="share-outline"
      disabled={isOffline}
      onPress={() => download({ url, params: { from, to } })}
      {...props}
    />
  );
}
