import { useCommunity } from '../../context/CommunityContext';
import { useUpload } from '../../context/UploadProgressContext';
import { useSendPastedRosterMutation } from '../../store/roster';

/** Gives `send(step, source)`: `step` is `preview` or `import`, and `source` a `file` or a `text` with its options. */
export function useSendRoster() {
  const { communityId } = useCommunity();
  const upload = useUpload();
  const [sendPasted] = useSendPastedRosterMutation();
  return (step, { file, ...options }) => {
    const url = `/roster/${step}`;
    const fields = Object.fromEntries(
      Object.entries(options)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, String(value)]),
    );
    return file ? upload({ url, file, fields }) : sendPasted({ communityId, url, data: fields }).unwrap();
  };
}
