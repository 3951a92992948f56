import { ADMINS, FOLLOWERS, period } from '../rowParts.js';

export default {
  'GET C/posts/:postId/results.csv': [FOLLOWERS],
  'GET C/posts/:postId/results.xlsx': [FOLLOWERS],
  'GET C/posts/:postId/results/preview': [FOLLOWERS],
  'GET C/posts/:postId/results/choices': [FOLLOWERS],
  'GET C/results.zip': [ADMINS, period],
  'GET C/results/preview': [ADMINS, period],
};
