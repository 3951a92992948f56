// This file gives the download its name.
export { default } from '../locales/en';
