import sharp from 'sharp';
import palette from '../tailwind.palette.js';
import { inRoot } from './lib/files.mjs';

const mark = (size) => sharp(inRoot('assets/mark.svg')).resize(size);
const tile = (size) => mark(size).flatten({ background: palette.light.accent });

await Promise.all([
  mark(1024).toFile(inRoot('assets/mark.png')),
  // Android shows only the middle two thirds of an adaptive icon.
  mark(680)
    .extend({ top: 172, right: 172, bottom: 172, left: 172, background: 'transparent' })
    .toFile(inRoot('assets/adaptive-icon.png')),
  tile(1024).toFile(inRoot('assets/icon.png')),
  tile(512).toFile(inRoot('public/icon-512.png')),
  tile(192).toFile(inRoot('public/icon-192.png')),
  tile(48).toFile(inRoot('public/favicon.png')),
]);
