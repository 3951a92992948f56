import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAudienceName } from '../posts/useAudienceName';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { useTextScale } from '../ui/useTextScale';
import { useAudience, useRecipients } from './useRecipients';

// Larger text would make the footer crowd out the form.
const MOST_SCALE_WITH_AUDIENCE = 1.35;

function Audience({ control }) {
  const audience = useAudience(control);
  const name = useAudienceName(audience);
  const { summary } = useRecipients(audience);
  return (
    <View className="flex-1 pl-1">
      {name ? (
        <Text variant="caption" numberOfLines={1}>
          {name}
        </Text>
      ) : null}
      <Text variant="label" colour="accent-ink">
        {summary}
      </Text>
    </View>
  );
}

/** Keeps in view what a long form scrolls away: whom the post reaches, and that a field is at fault. */
export function ComposerFooter({ form: { control, submit }, showsAudience, disabled }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const hasRoom = useTextScale() <= MOST_SCALE_WITH_AUDIENCE;
  return (
    <>
      <FieldError error={Object.keys(errors).length > 0 && t('composer.checkFields')} />
      <View className="flex-row items-center gap-3">
        {showsAudience && hasRoom && <Audience control={control} />}
        <View className="flex-1">
          <Button label={t('composer.review')} disabled={disabled} onPress={submit} />
        </View>
      </View>
    </>
  );
}
