import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { answersOf } from '../../domain/answers';
import { valuesOf } from '../../domain/answerValues';
import { whyNobodyIsAsked } from '../../domain/answerWording';
import { optionsOf } from '../../domain/questions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { OpenAnswer } from './OpenAnswer';
import { Places } from './Places';
import { QuestionFields } from './QuestionFields';
import { SavedAnswer } from './SavedAnswer';
import { useAnswers } from './useAnswers';

// A card shows all the options or none, as showing only the first few would favour them.
const MOST_ROWS_IN_CARD = 6;

function SavedAnswers({ post, compact }) {
  const { profile } = useCommunity();
  const { respondents, myResponse, questions } = post;
  // Someone who has left the audience is told only of their choices.
  if (respondents.length === 0 && myResponse) {
    const response = { answers: answersOf(questions, myResponse) };
    return <SavedAnswer compact post={post} respondent={{ id: profile.id, response }} />;
  }
  return respondents
    .filter(({ answered }) => answered)
    .map((respondent) => <SavedAnswer key={respondent.id} {...{ post, respondent, compact }} />);
}

/** An answered post takes one line of its card, unless it was answered there just now. */
function CardAnswer({ post, answers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const own = answers.entries.filter(({ respondent }) => respondent.own);
  const isDue = own.some(({ respondent, isChanged }) => isChanged || !respondent.answered);
  const [wasDue, setWasDue] = useState(isDue);
  if (isDue && !wasDue) setWasDue(true);

  const options = optionsOf(post.questions).length;
  const isForm = post.questions.length > 1;
  const fits = !isForm && own.length * (options || 1) <= MOST_ROWS_IN_CARD;
  if (fits && wasDue) return <OpenAnswer compact post={post} answers={answers} />;
  const isLongChoice = !isForm && own.length === 1;
  return (
    <>
      <SavedAnswers compact post={post} />
      {isDue && (
        <Button
          small
          icon="list"
          label={
            own.some(({ isChanged }) => isChanged)
              ? t('answer.resume')
              : t(isLongChoice ? 'answer.seeOptions' : 'answer.seeForm', { total: options })
          }
          onPress={() => navigation.navigate('Post', { postId: post.id })}
        />
      )}
    </>
  );
}

function Answering({ post, compact }) {
  const answers = useAnswers(post);
  const Form = compact ? CardAnswer : OpenAnswer;
  return <Form post={post} answers={answers} />;
}

function whyNoAnswer(post) {
  if (post.status === 'closed') return 'answer.closed';
  if (post.myResponse) return 'answer.movedOut';
  return post.targeted ? whyNobodyIsAsked(post) : 'answer.outside';
}

function Answer({ post, compact }) {
  const { t } = useTranslation();
  const mayAnswer = post.targeted && post.status === 'open' && post.respondents.length > 0;
  if (mayAnswer) return <Answering key={post.id} post={post} compact={compact} />;
  if (compact) return <SavedAnswers compact post={post} />;
  if (!post.publishedAt) return <QuestionFields disabled post={post} values={valuesOf(post.questions)} />;
  return (
    <>
      <SavedAnswers post={post} />
      <Callout tone="neutral" text={t(whyNoAnswer(post))} />
    </>
  );
}

/** A post's answer controls. `compact` is for the feed card, and leaves out the comment and withdrawing. */
export function AnswerForm({ post, compact }) {
  if (post.type === 'announcement') return null;
  const showsPlaces = post.type === 'recruitment' && (post.capacity !== null || post.questions.length === 0);
  return (
    <>
      {showsPlaces && <Places post={post} applicants={post.responders} />}
      <Answer post={post} compact={compact} />
    </>
  );
}
