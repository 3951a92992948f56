import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.mjs';

export const inRoot = (...parts) => path.resolve(ROOT, ...parts);

/** Every file at or under these paths, named from the project's root. */
export const filesIn = (...paths) =>
  paths
    .filter((entry) => existsSync(inRoot(entry)))
    .flatMap((entry) =>
      statSync(inRoot(entry)).isDirectory()
        ? filesIn(
            ...readdirSync(inRoot(entry))
              .sort()
              .map((name) => `${entry}/${name}`),
          )
        : [entry],
    );

export const fingerprint = (files) =>
  files
    .reduce((hash, file) => hash.update(file).update(readFileSync(inRoot(file))), createHash('sha256'))
    .digest('hex');

export const holds = (file, text) => existsSync(inRoot(file)) && readFileSync(inRoot(file), 'utf8') === text;
