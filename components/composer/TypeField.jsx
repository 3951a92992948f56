import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { BLANK_OPTIONS, draftOption, usualDeadline } from '../../domain/postDraft';
import { differences, POST_TYPES } from '../../domain/posts';
import { TYPE_LOOKS } from '../posts/postLook';
import { Checkable } from '../ui/Checkable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function TypeTile({ type, checked, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = TYPE_LOOKS[type];
  return (
    <Checkable
      role="radio"
      checked={checked}
      onPress={onPress}
      className={`min-h-[48px] max-w-full grow flex-row items-center justify-center gap-1.5 rounded-2xl px-3 active:opacity-70 ${checked ? `bg-${tone}-fill` : 'bg-neutral-tint'}`}
    >
      <Icon name={icon} size={18} colour={checked ? 'inverse' : `${tone}-ink`} />
      <Text variant="label" colour={checked ? 'inverse' : 'neutral-ink'} className="shrink">
        {t(`postTypes.${type}`)}
      </Text>
    </Checkable>
  );
}

/** A type brings its usual title, options and deadline, unless the user has set their own. */
export function TypeField({ form }) {
  const { t } = useTranslation();
  const { timeZone } = useCommunity().community;
  const current = useWatch({ control: form.control, name: 'type' });
  const safetyOptions = t('posts.safetyOptions', { returnObjects: true }).map((label, index) =>
    draftOption({ label, needsHelp: index > 0 }),
  );
  const usualFor = (type) => ({
    title: type === 'safety' ? t('postTypes.safety') : '',
    options: type === 'safety' ? safetyOptions : BLANK_OPTIONS,
    deadline: usualDeadline(type, timeZone),
  });

  function choose(type) {
    const own = differences(usualFor(current), form.getValues());
    for (const [name, value] of Object.entries(usualFor(type))) if (!own[name]) form.setValue(name, value);
    if ((type === 'recruitment') !== (current === 'recruitment')) {
      const { questions, questionsAside } = form.getValues();
      form.setValue('questions', questionsAside);
      form.setValue('questionsAside', questions);
    }
    form.setValue('type', type);
    form.clearErrors();
  }

  return (
    <View role="radiogroup" aria-label={t('posts.filter.type')} className="flex-row flex-wrap gap-2">
      {POST_TYPES.map((type) => (
        <TypeTile key={type} type={type} checked={type === current} onPress={() => choose(type)} />
      ))}
    </View>
  );
}
