export const personalTokenIn = (text) => text.match(/\/r\/([\w-]+)\?openExternalBrowser=1/)[1];

const wordsOf = (source) =>
  source
    .replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');

/** The hidden fields of the page's form that posts to `action`, or null if it has none. */
function hiddenFields(source, action) {
  const form = source.split('<form').find((each) => each.split('>')[0].includes(` action="${action}"`));
  const fields = form?.split('</form>')[0].matchAll(/type="hidden"\s+name="(.*?)"\s+value="(.*?)"/g);
  return fields ? [...fields].map(([, name, value]) => [name, value]) : null;
}

/** A browser without scripts, in English. Each page is `{status, headers, source, words, hasForm, submit}`. */
export function createVisitor(url, { keepsCookies = true } = {}) {
  let cookie = '';
  async function request(path, { headers, ...options } = {}) {
    const reply = await fetch(url + path, {
      ...options,
      headers: { 'Accept-Language': 'en', cookie, ...headers },
    });
    if (keepsCookies) cookie = reply.headers.get('Set-Cookie')?.split(';')[0] ?? cookie;
    const source = await reply.text();
    return {
      status: reply.status,
      headers: reply.headers,
      source,
      words: wordsOf(source),
      hasForm: (action = path) => Boolean(hiddenFields(source, action)),
      submit: (fields = [], action = path) => post(action, [...hiddenFields(source, action), ...fields]),
    };
  }
  const post = (path, fields = [], headers) =>
    request(path, { method: 'POST', body: new URLSearchParams(fields), headers });
  return { open: request, post };
}

/** A form's fields for one respondent: for each question in turn, its options' labels or what is typed. */
export const filledIn = (post, respondent, ...values) =>
  values.flatMap((value, place) => {
    const { id, options } = post.questions[place] ?? { id: 'comment', options: [] };
    const valueOf = (typed) => options.find(({ label }) => label === typed)?.id ?? typed;
    return [value].flat().map((typed) => [`${respondent.id}.${id}`, valueOf(typed)]);
  });
