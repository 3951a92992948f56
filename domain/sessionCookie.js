/** Of the two cookies that keep a browser's session, the one that the app can see and erase. */
export const READABLE_COOKIE = 'ccn_resume';
