import { setImmediate as letOthersRun } from 'node:timers/promises';
import { archiveQuery, EXPORT_FORMATS, exportQuery } from '../../../domain/exports.js';
import { todayIn } from '../../../domain/time.js';
import { rooms } from '../../platform/realtime/rooms.js';
import { logAction } from '../members/actionLog.js';
import { readResults, splitGroupsOf } from '../results/countedPost.js';
import { bulkClock } from '../../platform/tables/clock.js';
import { fileName, MIME_TYPES, writeTable } from '../../platform/tables/file.js';
import { filesOfPeriod, postsOfPeriod } from './period.js';
import { asExport } from '../../platform/tables/sendWhole.js';
import { batchesOf } from '../../platform/tables/batches.js';
import { readChoices } from './choices.js';
import { gather } from './gather.js';
import { tableOf } from './tables.js';

const PREVIEW_ROWS = 5;

async function askedTable(context, format) {
  const { db, member, params, t } = context;
  // Only a workbook has sheets.
  const query = { ...context.query, sheetPerGroup: format === 'xlsx' && context.query.sheetPerGroup };
  const gathered = await readResults(context, params.postId, (tx, post) => gather(tx, post, member, query), {
    isLong: true,
  });
  // A long list has just been sorted.
  await letOthersRun();
  return { ...gathered, table: tableOf(gathered, { db, t, clock: bulkClock(member.timeZone) }) };
}

const fileRoute = (format) => ({
  path: `/posts/:postId/results.${format}`,
  access: 'leader',
  summary: `Export a post's results as ${format.toUpperCase()}`,
  query: exportQuery,
  produces: MIME_TYPES[format],
  handle: asExport(async (context) => {
    const { db, member, t } = context;
    const { post, kind, table } = await askedTable(context, format);
    const suffix = [
      ...(kind === 'answers' ? [] : [table.name]),
      ...(table.sheets ? [t('exports.byGroup')] : []),
    ];
    return {
      name: fileName([post.title, todayIn(member.timeZone), ...suffix, ...table.scope], format),
      chunks: await writeTable(table, format),
      beforeSending: () =>
        logAction(db, member, `${kind}_exported`, { title: post.title, format: format.toUpperCase() }),
    };
  }),
});

export const exportRoutes = [
  ...EXPORT_FORMATS.map(fileRoute),
  {
    path: '/posts/:postId/results/preview',
    access: 'leader',
    summary: "Preview an export's first rows, with the groups that it can be narrowed to",
    query: exportQuery,
    async handle(context) {
      const { post, table } = await askedTable(context);
      const firstRows = [];
      for await (const rows of batchesOf({ ...table, items: table.items.slice(0, PREVIEW_ROWS) }))
        firstRows.push(...rows);
      const [header, ...rows] = firstRows;
      return { header, rows, rowCount: table.items.length, groups: splitGroupsOf(post) };
    },
  },
  {
    path: '/posts/:postId/results/choices',
    access: 'leader',
    summary: "List the groups and the optional columns that are worth offering for a post's files",
    handle: (context) =>
      readResults(context, context.params.postId, (tx, post) => readChoices(tx, post, context.member)),
  },
  {
    path: '/results.zip',
    summary: 'Export every result published in a period',
    query: archiveQuery,
    produces: MIME_TYPES.zip,
    handle: asExport(async (context) => {
      const { db, realtime, session, member, t } = context;
      const { from, to, format, transferId } = context.query;
      const posts = await postsOfPeriod(db, member, { from, to });
      const clock = bulkClock(member.timeZone);
      const onProgress = (progress) =>
        transferId &&
        realtime.emit([rooms.user(session.userId)], 'export:progress', { transferId, progress });
      const { zipped } = await import('../../platform/tables/zip.js');
      return {
        name: fileName([t('exports.period.fileName'), from, to], 'zip'),
        chunks: zipped(filesOfPeriod(context, posts, { from, to, format, t, clock, onProgress })),
        beforeSending: () => logAction(db, member, 'period_exported', { from, to }),
      };
    }),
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
