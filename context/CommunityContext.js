import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { remembered, selectRemembered } from '../store/communityMemory';

export const CommunityContext = createContext(null);

/** Gives `{communityId, community, profile, can}` on a community's screens, and null elsewhere. */
export const useCommunity = () => useContext(CommunityContext);

/** Like `useState`, but kept on this device for the open community until sign-out. */
export function useRemembered(key) {
  const { communityId } = useCommunity();
  const dispatch = useDispatch();
  const current = useSelector((state) => selectRemembered(state, communityId, key));
  return [current, (value) => dispatch(remembered({ communityId, key, value }))];
}
