import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Field } from '../ui/TextField';

export function AnswerOptions({ post, chosen, onChoose, error, ...rowProps }) {
  const { t } = useTranslation();
  if (post.options.length === 0) return null;
  return (
    <Field label={t(post.multiSelect ? 'answer.chooseSome' : 'answer.chooseOne')} error={error}>
      <View role={post.multiSelect ? 'group' : 'radiogroup'} aria-label={post.title} className="gap-2">
        {post.options.map(({ id, label }) => (
          <ChoiceRow
            key={id}
            label={label}
            multiple={post.multiSelect}
            checked={chosen.includes(id)}
            onPress={() => onChoose(id)}
            {...rowProps}
          />
        ))}
      </View>
    </Field>
  );
}
