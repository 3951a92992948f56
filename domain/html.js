class Markup {
  constructor(source) {
    this.source = source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === false) return '';
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other `html` templates. False and null leave nothing. */
export const html = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(render)));
