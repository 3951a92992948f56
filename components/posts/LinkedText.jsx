import { Linking } from 'react-native';
import { splitLinks } from '../../domain/links';
import { showError } from '../../utils/toast';
import { Text } from '../ui/Text';

function WebLink({ url }) {
  function open(event) {
    event.preventDefault();
    Linking.openURL(url).catch(showError);
  }
  return (
    <Text role="link" href={url} onPress={open} colour="accent-ink" className="underline">
      {url}
    </Text>
  );
}

export function LinkedText({ text, ...props }) {
  return (
    <Text {...props}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? <WebLink key={index} url={part.text} /> : part.text,
      )}
    </Text>
  );
}
