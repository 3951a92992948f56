import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { BLANK_OPTIONS, usualDeadline } from '../../domain/postDraft';
import { differences, POST_TYPES } from '../../domain/posts';
import { Pills } from '../ui/Pills';

/** A type brings its usual options and deadline, unless the user has set their own. */
export function TypeField({ form }) {
  const { t } = useTranslation();
  const { timeZone } = useCommunity().community;
  const current = useWatch({ control: form.control, name: 'type' });
  const safetyOptions = t('posts.safetyOptions', { returnObjects: true }).map((label) => ({ label }));
  const usualFor = (type) => ({
    options: type === 'safety' ? safetyOptions : BLANK_OPTIONS,
    deadline: usualDeadline(type, timeZone),
  });

  function choose(type) {
    const own = differences(usualFor(current), form.getValues());
    for (const [name, value] of Object.entries(usualFor(type))) if (!own[name]) form.setValue(name, value);
    form.setValue('type', type);
    form.clearErrors();
  }

  return (
    <Pills
      wrap
      label={t('posts.filter.type')}
      options={POST_TYPES.map((value) => ({ value, label: t(`postTypes.${value}`) }))}
      value={current}
      onChange={choose}
    />
  );
}
