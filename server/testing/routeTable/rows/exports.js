import { ADMINS, period } from '../rowParts.js';

export default {
  'GET C/posts/:postId/results.csv': [ADMINS],
  'GET C/posts/:postId/results.xlsx': [ADMINS],
  'GET C/posts/:postId/results/preview': [ADMINS],
  'GET C/posts/:postId/results/choices': [ADMINS],
  'GET C/results.zip': [ADMINS, period],
  'GET C/results/preview': [ADMINS, period],
};
