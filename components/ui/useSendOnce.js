import { useRef } from 'react';
import { newClientId } from '../../utils/clientId';

/**
 * Gives a function that runs the mutation with a `clientId` and gives its reply. The id is kept until a reply
 * comes, so that pressing again after a lost one sends nothing twice.
 */
export function useSendOnce([mutate]) {
  const clientId = useRef(null);
  return async (request) => {
    clientId.current ??= newClientId();
    const reply = await mutate({ ...request, clientId: clientId.current }).unwrap();
    clientId.current = null;
    return reply;
  };
}
