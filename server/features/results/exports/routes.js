import { setImmediate as nextTurn } from 'node:timers/promises';
import { archiveQuery, EXPORT_FORMATS, exportQuery } from '../../../../domain/exports.js';
import { todayIn } from '../../../../domain/time.js';
import { rooms } from '../../../platform/realtime/rooms.js';
import { logAction } from '../../members/actionLog.js';
import { splitGroupsOf } from '../breakdown.js';
import { findCountedPost } from '../countedPost.js';
import { bulkClock } from '../../../platform/tables/clock.js';
import { fileName, MIME_TYPES, writeTable } from '../../../platform/tables/file.js';
import { filesOfPeriod, postsOfPeriod } from './period.js';
import { sendWhole } from '../../../platform/tables/sendWhole.js';
import { gather, tableOf } from './tables.js';

const PREVIEW_ROWS = 5;

async function askedTable({ db, member, params, query, t }) {
  const { post, kind, people } = await db.snapshot(async (tx) => {
    const found = await findCountedPost(tx, member, params.postId);
    return { post: found, ...(await gather(tx, found, query)) };
  });
  const table = tableOf(kind, people, { ...query, post, t, clock: bulkClock(member.timeZone) });
  // Sorting a long roll is enough work for one turn.
  await nextTurn();
  return { post, kind, table };
}

const fileRoute = (format) => ({
  path: `/posts/:postId/results.${format}`,
  summary: `Export a post's results as ${format.toUpperCase()}`,
  query: exportQuery,
  produces: MIME_TYPES[format],
  async handle(context) {
    const { db, member, res } = context;
    const { post, kind, table } = await askedTable(context);
    const suffix = kind === 'answers' ? [] : [table.name];
    await sendWhole(res, {
      name: fileName([post.title, todayIn(member.timeZone), ...suffix, ...table.scope], format),
      chunks: await writeTable(table, format),
      beforeSending: () =>
        logAction(db, member, `${kind}_exported`, { title: post.title, format: format.toUpperCase() }),
    });
  },
});

export const exportRoutes = [
  ...EXPORT_FORMATS.map(fileRoute),
  {
    path: '/posts/:postId/results/preview',
    summary: "Preview an export's first rows, with the groups that it can be narrowed to",
    query: exportQuery,
    async handle(context) {
      const { post, table } = await askedTable(context);
      const { header, items, rowOf } = table;
      return {
        header,
        rows: items.slice(0, PREVIEW_ROWS).map(rowOf),
        rowCount: items.length,
        groups: splitGroupsOf(post),
      };
    },
  },
  {
    path: '/results.zip',
    summary: 'Export every result published in a period',
    query: archiveQuery,
    produces: MIME_TYPES.zip,
    async handle({ db, realtime, session, member, query: { from, to, format, transferId }, res, t }) {
      const posts = await postsOfPeriod(db, member, { from, to });
      const clock = bulkClock(member.timeZone);
      const onProgress = (progress) =>
        transferId &&
        realtime.emit([rooms.user(session.userId)], 'export:progress', { transferId, progress });
      const { zipped } = await import('../../../platform/tables/zip.js');
      await sendWhole(res, {
        name: fileName([t('exports.period.fileName'), from, to], 'zip'),
        chunks: zipped(filesOfPeriod(posts, { db, member, from, to, format, t, clock, onProgress })),
        beforeSending: () => logAction(db, member, 'period_exported', { from, to }),
      });
    },
  },
  {
    path: '/results/preview',
    summary: "Preview the first posts of a period's export",
    query: archiveQuery,
    async handle({ db, member, query }) {
      const posts = await postsOfPeriod(db, member, query);
      return {
        posts: posts.slice(0, PREVIEW_ROWS).map(({ body, isOpen, endsAt, ...post }) => post),
        postCount: posts.length,
      };
    },
  },
].map((route) => ({ method: 'get', access: 'admin', ...route }));
