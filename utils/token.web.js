const KEY = 'ccn.token';

export const isSharedComputer = () => sessionStorage.getItem(KEY) !== null;

export const readToken = () => sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);

export function saveToken(token, { sharedComputer }) {
  (sharedComputer ? sessionStorage : localStorage).setItem(KEY, token);
}

export function forgetToken() {
  (isSharedComputer() ? sessionStorage : localStorage).removeItem(KEY);
}
