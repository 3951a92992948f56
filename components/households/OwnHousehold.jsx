import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { isForChildren } from '../../domain/communities';
import { useDirectoryUses } from '../../store/households';
import { useDirectoryWording } from '../members/useMemberWording';
import { Field } from '../ui/TextField';
import { Text } from '../ui/Text';
import { Children } from './Children';

/** The caller's children, and the household's other adults by name. */
export function OwnHousehold({ household }) {
  const { t } = useTranslation();
  const { communityId, community, profile } = useCommunity();
  const uses = useDirectoryUses(communityId);
  const { listOf, nameOf } = useDirectoryWording();
  const others = household.members.filter(({ id }) => id !== profile.id);
  return (
    <>
      {(uses.children || isForChildren(community)) && <Children household={household} />}
      {others.length > 0 && (
        <Field label={t('households.otherAdults')} hint={t('households.otherAdultsHint')}>
          <Text variant="strong" className="px-1">
            {listOf(others.map(nameOf))}
          </Text>
        </Field>
      )}
    </>
  );
}
