import { Composer } from '../../../components/composer/Composer';

export const Compose = ({ navigation }) => (
  <Composer onSent={(post) => navigation.replace('Post', { postId: post.id })} />
);
