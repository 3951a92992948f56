import palette from '../../../../tailwind.palette.js';
import { html } from '../../../../domain/html.js';

const TONES = ['accent', 'attention', 'danger', 'success', 'purple', 'amber', 'neutral'];

const variables = (scheme) =>
  Object.entries(scheme)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

const toneClass = (tone) =>
  `.${tone}{--mark:var(--${tone});--text:var(--${tone}-ink);--tint:var(--${tone}-tint);--fill:var(--${tone}-fill)}`;

// The app's look, as LOOK.md gives it. Text is sized in rem and margins in px, so that large text keeps its room.
const CSS = `
:root{color-scheme:light dark;${variables(palette.light)}}
@media(prefers-color-scheme:dark){:root{${variables(palette.dark)}}}
${TONES.map(toneClass).join('')}
*{box-sizing:border-box;margin:0;min-width:0}
body{max-width:720px;margin:auto;padding:16px;background:var(--page);color:var(--ink);
  font:1rem/1.65 system-ui,'Hiragino Sans','Noto Sans CJK JP','Yu Gothic',sans-serif;overflow-wrap:anywhere;
  word-break:auto-phrase}
body,main,footer,.stack{display:grid;grid-template-columns:100%;gap:16px}
.tight{gap:8px}
.row{display:flex;flex-wrap:wrap;align-items:center;gap:6px 12px}
header{justify-content:space-between}
.brand{font-size:1.125rem;font-weight:900;line-height:1.35}
.brand:before{content:'';display:inline-block;width:10px;height:10px;margin-right:8px;border-radius:50%;
  vertical-align:.1em;background:var(--accent)}
h1{font-size:1.5rem;font-weight:900;line-height:1.35}
h2{font-size:1.125rem;font-weight:800}
a{color:var(--accent-ink)}
.link,summary{display:inline-block;padding:10px 0;min-height:44px;font-weight:700;color:var(--accent-ink);cursor:pointer}
summary{display:list-item}
:focus-visible{outline:3px solid var(--accent);outline-offset:2px}
.card{position:relative;overflow:hidden;padding:24px 16px 20px;border:1px solid var(--line);border-radius:32px;
  background:var(--card)}
.card:before{content:'';position:absolute;top:0;left:0;right:0;height:5px;background:var(--mark)}
.part{padding-top:16px;border-top:1px solid var(--line)}
.caption{font-size:.875rem;color:var(--neutral-ink)}
.strong{font-weight:700}
.toned{font-weight:700;color:var(--text)}
.written{white-space:pre-wrap}
.badge{padding:2px 10px;border-radius:1em;font-size:.8125rem;font-weight:700;color:var(--text);background:var(--tint)}
.badge.filled{color:var(--inverse);background:var(--fill)}
.callout{padding:12px 16px;border-radius:16px;font-weight:700;color:var(--text);background:var(--tint)}
.callout a{display:block;padding:8px 0;color:inherit}
ul,ol{padding-left:1.25em}
li+li{margin-top:6px}
fieldset{padding:0;border:0}
.respondent{padding-left:12px;border-left:4px solid var(--line)}
legend{padding:0;margin-bottom:8px;font-weight:700}
.option,.field,.file{width:100%;min-height:52px;padding:11px 14px;border:2px solid var(--line);border-radius:16px;
  font:inherit;color:inherit;background:var(--page)}
.option,.file{display:flex;flex-wrap:wrap;align-items:center;gap:4px 12px;cursor:pointer}
.option>:nth-child(2),.file>:first-child{flex:1 1 5em}
.file{text-decoration:none}
.file>:first-child{font-weight:700;color:var(--accent-ink)}
.option input{width:1.25rem;height:1.25rem;accent-color:var(--fill)}
.option:has(:checked){border-color:var(--mark);background:var(--tint);font-weight:700}
.option:has(:disabled){cursor:default;color:var(--neutral-ink)}
.field{display:block;resize:vertical}
.field[aria-invalid],.faulty .option{border-color:var(--danger)}
.button{display:block;width:100%;min-height:52px;padding:12px 16px;border:0;border-radius:16px;font:inherit;
  font-weight:800;text-align:center;text-decoration:none;color:var(--inverse);background:var(--fill);cursor:pointer}
.button.tinted{color:var(--text);background:var(--tint)}
.button.small{width:auto;min-height:44px;padding:8px 16px}
.button:active,.option:active,.file:active{opacity:.7}
`.replace(/\n\s*/g, '');

/** Ours alone, so it goes in as the template itself and is not escaped. */
export const STYLES = html([`<style>${CSS}</style>`]);
