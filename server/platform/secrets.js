import { hash, randomBytes } from 'node:crypto';

export const mintToken = (bytes = 24) => randomBytes(bytes).toString('base64url');

export const digest = (secret) => hash('sha256', secret, 'base64url');
