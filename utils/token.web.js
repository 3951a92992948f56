export const TOKEN_KEY = 'ccn.token';

export const isSharedComputer = () => sessionStorage.getItem(TOKEN_KEY) !== null;

export const readToken = () => (sessionStorage.getItem(TOKEN_KEY) ?? localStorage.getItem(TOKEN_KEY)) || null;

export function saveToken(token, { sharedComputer }) {
  sessionStorage.removeItem(TOKEN_KEY);
  (sharedComputer ? sessionStorage : localStorage).setItem(TOKEN_KEY, token);
}

export function forgetToken(token) {
  // The blank keeps the tab marked as shared, so what waits for the user's return stays in the tab too.
  if (isSharedComputer()) sessionStorage.setItem(TOKEN_KEY, '');
  // Another tab may have signed in since.
  else if (localStorage.getItem(TOKEN_KEY) === token) localStorage.removeItem(TOKEN_KEY);
}
