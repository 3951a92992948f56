import { Composer } from '../../../components/composer/Composer';

export const Compose = ({ navigation, route }) => (
  <Composer
    key={route.params?.draftId}
    draftId={route.params?.draftId}
    onSent={(post) => navigation.replace('Post', { postId: post.id })}
  />
);
