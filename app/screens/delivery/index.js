import { FollowUp } from './FollowUp';

export default [{ name: 'FollowUp', path: 'posts/:postId/follow-up', component: FollowUp, adminOnly: true }];
