import { configureStore } from '@reduxjs/toolkit';
import { membershipLost } from './communityMemory';
import { heldPosts, moment, postChanged, postGone, postsReceived, selectPost } from './heldPosts';

const POST = { id: 'p', communityId: 'c', revision: 1, title: '登校', status: 'open', targeted: true };

function holding(fields) {
  const { dispatch, getState } = configureStore({ reducer: { heldPosts: heldPosts.reducer } });
  /** Asks now, and gives the function that makes the reply arrive. */
  function ask() {
    const asOf = moment();
    return (reply) => dispatch(postsReceived({ posts: [{ ...POST, ...reply }], asOf }));
  }
  ask()(fields);
  return {
    ask,
    dispatch,
    hear: (changes) => dispatch(postChanged({ postId: 'p', fields: changes, asOf: moment() })),
    post: () => selectPost(getState(), 'p'),
  };
}

test('an older reply or event leaves a newer revision alone, and still tells what is the viewer’s own', () => {
  const { ask, hear, post } = holding({ unread: true });
  const arrive = ask();
  hear({ revision: 3, title: '休校' });
  hear({ revision: 2, title: '2時間遅れ' });
  arrive({ unread: false });
  expect(post()).toMatchObject({ revision: 3, title: '休校', unread: false });
});

test('a reply asked for before an answer does not undo it, and one asked for later is believed', () => {
  const { ask, hear, post } = holding({ unanswered: true });
  const arrive = ask();
  hear({ unanswered: false });
  arrive({ revision: 2, title: '休校', unanswered: true });
  expect(post()).toMatchObject({ title: '休校', unanswered: false });
  ask()({ revision: 2, unanswered: true });
  expect(post().unanswered).toBe(true);
  hear({ revision: 3, status: 'closed' });
  expect(post().unanswered).toBe(false);
});

test('a late reply does not bring back a post that has gone, and a late refusal does not hide one', () => {
  const { ask, dispatch, post } = holding();
  const arrive = ask();
  dispatch(postGone({ postId: 'p', asOf: moment() }));
  arrive();
  expect(post()).toBeUndefined();

  const refusedAt = moment();
  ask()();
  dispatch(postGone({ postId: 'p', asOf: refusedAt }));
  expect(post()).toMatchObject(POST);
  dispatch(membershipLost('c'));
  expect(post()).toBeUndefined();
});
