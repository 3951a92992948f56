import { LIMITS } from '../../../../domain/limits.js';
import { ROSTER_LIMITS } from '../../../../domain/roster.js';
import { Refusal } from '../../../platform/refusal.js';

/** Titles, notes and headings may take this many rows above the people. */
export const ROWS_ABOVE_PEOPLE = 30;

export const tooManyRows = () => new Refusal(413, 'roster_too_many_rows', { max: LIMITS.rosterRows });

/** Collects filled cells as rows of `{line, cells}`, and refuses at the first cell that is past a limit. */
export function createTable() {
  const { lastLine, lastColumn, cellLength } = ROSTER_LIMITS;
  const lines = new Map();
  return {
    put(line, column, value) {
      // One character over the limit is kept, which marks the cell as too long.
      const text = value.slice(0, cellLength + 1).trim();
      if (text === '') return;
      if (line > lastLine || column >= lastColumn)
        throw new Refusal(413, 'roster_too_spread', { lastLine, lastColumn, line });
      if (!lines.has(line)) lines.set(line, []);
      if (lines.size > LIMITS.rosterRows + ROWS_ABOVE_PEOPLE) throw tooManyRows();
      lines.get(line)[column] = text;
    },
    /** Repeats a merged cell in the rows that it spans, as with one parent beside two children. */
    fillDown(column, firstLine, finalLine) {
      const value = lines.get(firstLine)?.[column];
      for (let line = firstLine + 1; value && line <= finalLine; line++) {
        const cells = lines.get(line);
        if (!cells || cells[column]) return;
        cells[column] = value;
      }
    },
    rows: () => [...lines].map(([line, cells]) => ({ line, cells: Array.from(cells, (cell) => cell ?? '') })),
  };
}
