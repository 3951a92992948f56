import { Compose } from './Compose';
import { EditPost } from './EditPost';
import { Post } from './Post';
import { ScheduledPosts } from './ScheduledPosts';

export default [
  { name: 'Post', path: 'posts/:postId', component: Post },
  { name: 'Compose', path: 'compose', component: Compose, adminOnly: true },
  { name: 'EditPost', path: 'posts/:postId/edit', component: EditPost, adminOnly: true },
  { name: 'ScheduledPosts', path: 'scheduled', component: ScheduledPosts, adminOnly: true },
];
