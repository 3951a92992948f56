import { readdirSync } from 'node:fs';

const FOLDER = new URL('rows/', import.meta.url);
const features = await Promise.all(readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER))));

/**
 * Every route and socket event: who may use it, and a function of `(scene, caller)` that gives a sound
 * `{params, query, body, file}`. A path's other parameters are the scene's things of the same name.
 */
export const ROWS = Object.assign({}, ...features.map((feature) => feature.default));
