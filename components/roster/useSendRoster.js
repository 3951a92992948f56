import { useCommunity } from '../../context/CommunityContext';
import { useUpload } from '../../context/UploadProgressContext';
import { useSendPastedRosterMutation } from '../../store/invites';

/** Gives `send(step, source)`: `step` is `preview` or `import`, and `source` a `file` or a `text` with its options. */
export function useSendRoster() {
  const { communityId } = useCommunity();
  const upload = useUpload();
  const [sendPasted] = useSendPastedRosterMutation();
  return (step, { file, ...fields }) => {
    const url = `/roster/${step}`;
    return file ? upload({ url, file, fields }) : sendPasted({ communityId, url, data: fields }).unwrap();
  };
}
