#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { readConfig } from './platform/config.js';
import { startServer } from './server.js';

if (existsSync('.env')) process.loadEnvFile();
const config = readConfig(process.env);
const server = await startServer(config);
console.log(`Community Contact Network is ready: ${config.PUBLIC_URL}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
