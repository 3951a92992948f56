import { Linking } from 'react-native';
import { splitLinks } from '../../domain/links';
import { showError } from '../../utils/toast';
import { Text } from './Text';

function WebLink({ url, colour }) {
  function open(event) {
    event.preventDefault();
    Linking.openURL(url).catch(showError);
  }
  return (
    <Text role="link" href={url} onPress={open} colour={colour} className="underline">
      {url}
    </Text>
  );
}

export function LinkedText({ text, linkColour = 'accent-ink', ...props }) {
  return (
    <Text {...props}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? <WebLink key={index} url={part.text} colour={linkColour} /> : part.text,
      )}
    </Text>
  );
}
