import { hash, randomBytes } from 'node:crypto';

export const mintToken = () => randomBytes(24).toString('base64url');

export const digest = (secret) => hash('sha256', secret, 'base64url');
