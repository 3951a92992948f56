import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { languageChosen } from '../../store/preferences';
import { Pills } from '../ui/Pills';

// Each is named in itself, for the reader who cannot read the other.
const OPTIONS = [
  { value: 'ja', label: '日本語' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Pills
      wrap
      label={t('fields.language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
