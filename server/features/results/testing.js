import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { isChoice } from '../../../domain/questions.js';
import { changeDirectory } from '../members/changes.js';
import { addSchool as addPostSchool, labelled } from '../posts/testing.js';

const idsOf = (post, labels) =>
  labels.map((label) => post.options.find((option) => option.label === label).id);

/** Answers with the options of these labels, and gives the whole reply. */
export const choose = (person, post, labels = [], comment) =>
  person.put(`C/posts/${post.id}/response`, { optionIds: idsOf(post, [labels].flat()), comment });

/** Answers for a respondent. `values` follow the questions: a label or labels, a number, a text or nothing. */
export function fillIn(person, post, respondentId, values, comment) {
  const answers = post.questions.flatMap(({ id: questionId, kind, options }, place) => {
    const value = values[place];
    if (value === undefined) return [];
    if (!isChoice({ kind })) return [{ questionId, [kind]: value }];
    return [{ questionId, optionIds: idsOf({ options }, [value].flat()) }];
  });
  return person.ok.put(`C/posts/${post.id}/responses/${respondentId}`, { answers, comment });
}

export const question = (label, kind, ...labels) => ({
  label,
  kind,
  required: false,
  options: labelled(...labels),
});

export const recordsOf = (bytes) => parse(Buffer.from(bytes), { bom: true, record_delimiter: '\r\n' });
export const cellsOf = (bytes) => readSheet(Buffer.from(bytes), { trim: false });

/** The posts' school, with its administrator's ways of reading results and changing the directory. */
export async function addSchool(server) {
  const school = await addPostSchool(server);
  const { admin } = school;
  const read = (post, path) => admin.ok.get(`C/posts/${post.id}/${path}`);
  return {
    ...school,
    read,
    publishForm: (questions, fields) =>
      school.publish({ type: 'survey', options: undefined, questions, ...fields }),
    /** Runs one of the directory's own steps, as its routes do. */
    change: (step) =>
      server.db.transaction((tx) =>
        changeDirectory(server.services, tx, { id: admin.id, communityId: school.id }, step),
      ),
    /** As `responders/audience: count count…`. */
    async figures(post) {
      const { responders, audienceSize, options } = await read(post, 'tally');
      return [`${responders}/${audienceSize}:`, ...options.map(({ count }) => String(count))].join(' ');
    },
    names: async (post, list) => (await read(post, list)).items.map((person) => person.displayName),
    csv: async (post, query = '') =>
      recordsOf((await admin.get(`C/posts/${post.id}/results.csv?${query}`)).bytes),
    close: (post) => admin.ok.post(`C/posts/${post.id}/close`),
    move: (person, groupIds) => admin.ok.patch(`C/members/${person.id}`, { groupIds }),
    remove: (person) => admin.ok.delete(`C/members/${person.id}`),
    addMembers: (length, details) => Promise.all(Array.from({ length }, () => school.addMember(details))),
  };
}
