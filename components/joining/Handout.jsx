import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useCommunity } from '../../context/CommunityContext';
import { localRefusal } from '../../utils/localRefusal';
import { printPage } from '../../utils/print';
import { canShareText, shareText } from '../../utils/shareText';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { joinSheet } from './joinSheet';
import { qrDrawing } from './qrDrawing';

const THIS_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1)[:/]/;

/** A live join link, to scan from the screen, print or send. */
export function Handout({ link: { url, groupName, expiresAt } }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const time = useDates().dateTime(expiresAt);
  const target = groupName ?? t('joinLinks.whole');
  const { viewBox, path } = qrDrawing(url);
  const message = t('joinLinks.message', {
    name: [community.name, groupName].filter(Boolean).join(' '),
    url,
  });

  async function copy() {
    if (!(await setStringAsync(url))) throw localRefusal('unexpected');
    showSuccess(t('joinLinks.copied'));
  }

  return (
    <Card strip="purple">
      <View className="items-center gap-2">
        <Text variant="heading" className="text-center">
          {target}
        </Text>
        <Text variant="caption">{t('invites.validUntil', { time })}</Text>
        {/* Cameras need black on white, in either theme. */}
        <View
          accessible
          role="img"
          aria-label={t('joinLinks.code', { target })}
          className="overflow-hidden rounded-2xl"
        >
          <Svg width={240} height={240} viewBox={viewBox}>
            <Rect width="100%" height="100%" fill="white" />
            <Path d={path} fill="black" />
          </Svg>
        </View>
        <Text selectable variant="caption" className="max-w-full text-center">
          {url}
        </Text>
      </View>
      {THIS_COMPUTER.test(url) && <Callout tone="amber" icon="warning" text={t('joinLinks.localOnly')} />}
      <Button
        icon="print"
        label={t('joinLinks.print')}
        onPress={() => printPage(joinSheet({ communityName: community.name, groupName, url, time }))}
      />
      <View className="flex-row flex-wrap gap-2">
        {canShareText && (
          <Button
            small
            className="grow"
            variant="tinted"
            icon="share-social"
            label={t('joinLinks.share')}
            onPress={() => shareText(message)}
          />
        )}
        <Button
          small
          className="grow"
          variant="tinted"
          icon="copy"
          label={t('joinLinks.copy')}
          onPress={copy}
        />
      </View>
    </Card>
  );
}
