import { writeFileSync } from 'node:fs';
import { OPENAPI_FILE, openApiText } from './lib/openapi.mjs';

writeFileSync(OPENAPI_FILE, openApiText());
