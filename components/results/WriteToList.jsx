import { targetOf, useFetchListedMembersMutation } from '../../store/results';
import { WriteToButton } from '../composer/WriteTo';

/** "Write to these people" for one of a post's lists, all of it and not only the pages that have loaded. */
export function WriteToList({ post, view, ...props }) {
  const [fetchListed] = useFetchListedMembersMutation();
  const membershipIds = async () =>
    (await fetchListed({ ...targetOf(post), ...view }).unwrap()).membershipIds;
  return <WriteToButton membershipIds={membershipIds} {...props} />;
}
