import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { showSuccess } from '../../utils/toast';

/**
 * Takes a mutation hook's result. Gives `change(values, request)`, which asks, sends and reports, and resolves to `{saved}` or, if declined, to null.
 * `wording` is a catalogue entry with `title, body, confirm, done`, filled with `values`. The request is fixed before
 * the question, so its revisions are those of what the question showed.
 */
export function useConfirmedChange([send], wording, look) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const confirm = useConfirm();
  return async (values, request) => {
    const word = (part) => t(`${wording}.${part}`, values);
    const question = { title: word('title'), body: word('body'), confirmLabel: word('confirm') };
    if (!(await confirm({ ...question, ...look }))) return null;
    const saved = await send({ communityId, ...request }).unwrap();
    showSuccess(word('done'));
    return { saved };
  };
}

export const ERASING = { tone: 'danger', icon: 'trash' };
export const REMOVING = { tone: 'danger', icon: 'person-remove' };
export const MERGING = { tone: 'attention', icon: 'git-merge' };

/** The request that merges `from` into `into`, as both were shown. */
export const mergeOf = (into, from) => ({
  id: into.id,
  revision: into.revision,
  fromId: from.id,
  fromRevision: from.revision,
});
