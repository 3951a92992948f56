// Japanese has no spaces to end an address, so one ends at the first character that is not ASCII,
// unless what follows is plainly more of its path.
const PLAIN = String.raw`[\w\-.~:/?#@!$&'()*+,;=%]*`;
const NAME = String.raw`[\p{L}\p{N}\p{M}・（）_\-%~+]{1,100}`;

const WEB_ADDRESS = new RegExp(`https?://[a-z0-9]${PLAIN}`, 'gi');
const HAS_PATH = /\/\/[^/]+\//;
const PARTICLE = /^(を|へ|に|の|で|は|が|と|や|から|より|また)/;
const FILE_NAME = new RegExp(String.raw`^${NAME}\.[a-zA-Z][a-zA-Z0-9]{1,4}${PLAIN}`, 'u');
// A slash between digits is a date's.
const FOLDER_NAME = new RegExp(String.raw`^(?!${NAME}\d/\d)${NAME}/${PLAIN}`, 'u');
const LAST_NAME = /^[\p{sc=Han}\p{sc=Katakana}ー・\w]+(?=\s|$)/u;

const LONGEST_PATH = 2000;

/** The Japanese part of the path that goes on, in the text `after`, from an address's `start`. */
function restOfPath(start, after) {
  if (!HAS_PATH.test(start) || PARTICLE.test(after)) return '';
  let path = '';
  for (;;) {
    const rest = after.slice(path.length);
    const [file] = rest.match(FILE_NAME) ?? [];
    if (file) return path + file;
    const [folder] = rest.match(FOLDER_NAME) ?? [];
    if (folder) path += folder;
    else return path + (/[/=]$/.test(start + path) ? (rest.match(LAST_NAME)?.[0] ?? '') : '');
  }
}

const count = (text, character) => text.split(character).length - 1;

/** Punctuation after an address belongs to the sentence, except a bracket that the address opened. */
function withoutPunctuation(address) {
  let unopened = count(address, ')') - count(address, '(');
  let end = address.length;
  while (/[.,:;!?']/.test(address[end - 1]) || (address[end - 1] === ')' && unopened-- > 0)) end--;
  return address.slice(0, end);
}

/** Cuts text into `{text, isLink, href}` parts. Only http and https addresses are links. */
export function splitLinks(text) {
  const parts = [];
  let done = 0;
  for (const { 0: start, index } of text.matchAll(WEB_ADDRESS)) {
    if (index < done) continue;
    const after = text.slice(index + start.length, index + start.length + LONGEST_PATH);
    const address = withoutPunctuation(start + restOfPath(start, after));
    const href = address.replace(/[^ -~]+/g, encodeURI);
    parts.push({ text: text.slice(done, index) }, { text: address, isLink: true, href });
    done = index + address.length;
  }
  return [...parts, { text: text.slice(done) }];
}
