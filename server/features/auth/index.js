import {
  accountChanges,
  codeAnswer,
  codeRequest,
  destinationAnswer,
  destinationRequest,
} from '../../../domain/auth.js';
import {
  readAccount,
  removeDestination,
  requestDestinationCode,
  saveDestination,
  saveLanguage,
} from './account.js';
import { sendCode } from './codeMessage.js';
import { forgetExpiredCodes, readCodeStatus, requestCode } from './codes.js';
import { deleteAccount } from './deleteAccount.js';
import { downloadLinkRoutes, forgetExpiredDownloadLinks } from './downloadLinks.js';
import { readSessionCookies, setSessionCookies } from './sessionCookies.js';
import { forgetIdleSessions, signIn, signOut, signOutEverywhere } from './sessions.js';

export default {
  routes: [
    {
      method: 'post',
      path: '/auth/code',
      access: 'public',
      summary: 'Send a sign-in code to an e-mail address or mobile number',
      body: codeRequest,
      handle: requestCode,
    },
    {
      method: 'post',
      path: '/auth/code/status',
      access: 'public',
      summary: 'Read what became of the code that the caller last asked for',
      body: codeRequest,
      handle: readCodeStatus,
    },
    {
      method: 'post',
      path: '/auth/verify',
      access: 'public',
      summary: 'Exchange a code for a session token',
      body: codeAnswer,
      handle: signIn,
    },
    {
      method: 'put',
      path: '/auth/cookies',
      access: 'user',
      summary: "Keep this session in the browser's cookies too",
      handle: setSessionCookies,
    },
    {
      method: 'get',
      path: '/auth/cookies',
      access: 'public',
      summary: "Give the web app the session that the browser's cookies keep, if there is one",
      handle: readSessionCookies,
    },
    {
      method: 'post',
      path: '/auth/sign-out',
      access: 'user',
      summary: 'End this session',
      handle: signOut,
    },
    {
      method: 'post',
      path: '/auth/sign-out-everywhere',
      access: 'user',
      summary: "End all of the caller's sessions, and void the codes and links already sent",
      handle: signOutEverywhere,
    },
    {
      method: 'get',
      path: '/me',
      access: 'user',
      summary: "Read the caller's account",
      handle: readAccount,
    },
    {
      method: 'patch',
      path: '/me',
      access: 'user',
      summary: "Set the language of the caller's mail",
      body: accountChanges,
      handle: saveLanguage,
    },
    {
      method: 'post',
      path: '/me/code',
      access: 'user',
      summary: 'Send a code to an address or number that the caller wants to use',
      body: destinationRequest,
      handle: requestDestinationCode,
    },
    {
      method: 'post',
      path: '/me/verify',
      access: 'user',
      summary: "Add or change the caller's address or number, given its code",
      body: destinationAnswer,
      handle: saveDestination,
    },
    {
      method: 'delete',
      path: '/me/email',
      access: 'user',
      summary: "Remove the caller's address, if they have a number",
      handle: (context) => removeDestination(context, 'email'),
    },
    {
      method: 'delete',
      path: '/me/phone',
      access: 'user',
      summary: "Remove the caller's number, if they have an address",
      handle: (context) => removeDestination(context, 'phone'),
    },
    {
      method: 'delete',
      path: '/me',
      access: 'user',
      summary: "Delete the caller's account",
      handle: deleteAccount,
    },
    ...downloadLinkRoutes,
  ],
  messageKinds: { sendCode },
  periodicTasks: [
    { everyMs: 10 * 60_000, run: forgetExpiredCodes },
    { everyMs: 10 * 60_000, run: forgetExpiredDownloadLinks },
    { everyMs: 24 * 60 * 60_000, run: forgetIdleSessions },
  ],
};
