import { a4Page, html } from '../../utils/html';
import { wordChosen, wordQuorum, wordShare } from '../results/wording';
import { factLines, table } from './parts';

const SIZES = [11, 10, 9, 8, 7, 6];
// What the heading and the signatures leave of the page, and the columns' widths, in points.
const ROOM = { height: 470, question: 165, counts: 285 };
const LINE_HEIGHT = 1.35;

const emsOf = (text) => text.length - 0.4 * (text.match(/[ -~]/g)?.length ?? 0);

/** The largest type in which the rows fit the page. */
function sizeToFit(rows) {
  const linesOf = (text, width, size) => Math.ceil((emsOf(text) * size) / width);
  const heightAt = (size) =>
    rows.reduce((height, { label, counts }) => {
      const lines = Math.max(
        linesOf(label, ROOM.question, size),
        linesOf(counts.join('  '), ROOM.counts, size),
      );
      return height + (lines * LINE_HEIGHT + 0.6) * size;
    }, 0);
  return SIZES.find((size) => heightAt(size) <= ROOM.height) ?? SIZES.at(-1);
}

const stylesAt = (size) =>
  html`<style>
    h1 {
      margin-bottom: 2mm;
      font-size: 16pt;
    }
    .facts {
      margin-bottom: 3mm;
      font-size: 10pt;
    }
    table {
      font-size: ${size}pt;
      line-height: ${LINE_HEIGHT};
    }
    th,
    td {
      padding: 0.25em 2mm;
      vertical-align: top;
    }
    td span {
      display: inline-block;
      margin-right: 1.5em;
    }
    footer {
      display: flex;
      gap: 8mm;
      font-size: 10pt;
      break-inside: avoid;
    }
    footer div {
      flex: 1;
      padding-top: 10mm;
      border-bottom: 0.2mm solid black;
    }
  </style>`;

/** One page for the minutes. It names nobody, and says so if the vote is still open. */
export function voteRecord({ t, language, post, communityName, audience, sent, deadline, now, tally }) {
  const title = t('paper.record.title', { context: post.status });
  const [verdict, rule] = tally.quorum ? wordQuorum(t, post, tally) : [];
  const rows = tally.questions.map(({ label, options }) => ({
    label: label || post.title,
    counts: options.map((option) => `${option.label} ${wordChosen(t, post, option.count, tally.responders)}`),
  }));
  const body = html`
    <h1>${title}</h1>
    <div class="facts">
      <div><strong>${post.title}</strong></div>
      ${factLines(t, [
        ['from', communityName],
        [
          'method',
          t(`paper.record.${post.anonymous ? 'anonymous' : 'named'}`, {
            per: t(`paper.record.per.${post.answerPer}`),
          }),
        ],
        ['audience', audience],
        ['sent', sent],
        ['deadline', deadline],
        ['printed', now],
        ['turnout', wordShare(t, post, tally)],
      ])}
      <div>${rule ?? t('paper.record.noQuorum')} <strong>${verdict}</strong></div>
    </div>
    ${table(
      [
        [t('paper.record.question'), 37],
        [t('paper.record.counts'), 63],
      ],
      rows.map(({ label, counts }) => [label, counts.map((count) => html`<span>${count}</span>`)]),
    )}
    <footer>
      <div>${t('paper.record.chair')}</div>
      <div>${t('paper.record.witness')}</div>
    </footer>
  `;
  return a4Page({ language, title, body, styles: stylesAt(sizeToFit(rows)) });
}
