import { Linking } from 'react-native';
import { splitLinks } from '../../domain/links';
import { showError } from '../../utils/toast';
import { Text } from './Text';

function WebLink({ link: { text, href }, colour }) {
  function open(event) {
    event.preventDefault();
    Linking.openURL(href).catch(showError);
  }
  return (
    <Text role="link" href={href} onPress={open} colour={colour} className="underline">
      {text}
    </Text>
  );
}

export function LinkedText({ text, linkColour = 'accent-ink', ...props }) {
  return (
    <Text {...props}>
      {splitLinks(text).map((part, index) =>
        part.isLink ? <WebLink key={index} link={part} colour={linkColour} /> : part.text,
      )}
    </Text>
  );
}
