import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { draftQuestion, hasWords, MAJORITY } from '../../domain/postDraft';
import { MenuRow } from '../ui/MenuRow';

const USUAL_SLOT_CAPACITY = 5;

const choice = (label, options) =>
  draftQuestion({ label, options: options.map((each) => ({ label: each })) });

/** For each type that has one, the fields that it fills from its `words`. */
const STARTING_POINTS = {
  vote: ({ motions, options }) => ({
    questions: motions.map((motion) => choice(motion, options)),
    answerPer: 'household',
    quorum: MAJORITY,
  }),
  survey: ({ attendance, options, companions, note }, hasChildren) => ({
    questions: [
      choice(attendance, options),
      draftQuestion({ label: companions, kind: 'number', required: false }),
      draftQuestion({ label: note, kind: 'text', required: false }),
    ],
    ...(hasChildren && { answerPer: 'child' }),
  }),
  recruitment: ({ slots }) => ({
    questions: [
      draftQuestion({
        kind: 'multiple',
        options: slots.map((label) => ({ label, capacity: USUAL_SLOT_CAPACITY })),
      }),
    ],
  }),
};

/** Offers the type's ready-made form, for as long as that would replace nothing that was typed. */
export function StartingPoint({ form, type, hasChildren }) {
  const { t } = useTranslation();
  const [questions, options] = useWatch({ control: form.control, name: ['questions', 'options'] });
  const isBegun = questions.length > 0 || (type !== 'recruitment' && hasWords({ options }));
  if (!STARTING_POINTS[type] || isBegun) return null;
  const words = t(`composer.startingPoints.${type}`, { returnObjects: true });

  function fill() {
    const title = form.getValues('title') || words.title;
    const fields = { title, ...STARTING_POINTS[type](words, hasChildren) };
    for (const [name, value] of Object.entries(fields)) form.setValue(name, value);
    form.clearErrors();
  }

  return (
    <MenuRow
      icon="sparkles"
      label={words.label}
      detail={(hasChildren && words.detailPerChild) || words.detail}
      onPress={fill}
    />
  );
}
