// Japanese has no spaces to end an address, so one ends at the first character that is not ASCII.
const WEB_ADDRESS = /https?:\/\/[a-z0-9][\w\-.~:/?#@!$&'()*+,;=%]*/gi;

const count = (text, character) => text.split(character).length - 1;

/** Punctuation after an address belongs to the sentence, except a bracket that the address opened. */
function withoutPunctuation(address) {
  let unopened = count(address, ')') - count(address, '(');
  let end = address.length;
  while (/[.,:;!?']/.test(address[end - 1]) || (address[end - 1] === ')' && unopened-- > 0)) end--;
  return address.slice(0, end);
}

/** Cuts text into `{text, isLink}` parts. Only http and https addresses are links. */
export function splitLinks(text) {
  const parts = [];
  let done = 0;
  for (const match of text.matchAll(WEB_ADDRESS)) {
    const address = withoutPunctuation(match[0]);
    parts.push({ text: text.slice(done, match.index) }, { text: address, isLink: true });
    done = match.index + address.length;
  }
  return [...parts, { text: text.slice(done) }];
}
