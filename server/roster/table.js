import { LIMITS } from '../../domain/limits.js';
import { ROSTER_LIMITS } from '../../domain/roster.js';
import { Refusal } from '../platform/refusal.js';

/** Titles, notes and headings may take this many rows above the people. */
export const ROWS_ABOVE_PEOPLE = 30;

export const tooManyRows = () => new Refusal(413, 'roster_too_many_rows', { max: LIMITS.rosterRows });

export const mostly = (values, matches) => values.filter(matches).length > values.length / 2;

/**
 * Collects filled cells as rows of `{line, cells, struck, isHidden}`, where `struck` is true at each cell that is
 * crossed out. It refuses at the first cell that is past a limit.
 */
export function createTable() {
  const { lastLine, lastColumn, cellLength } = ROSTER_LIMITS;
  const rows = new Map();

  function rowAt(key, line, isHidden) {
    if (!rows.has(key)) rows.set(key, { line, cells: [], struck: [], isHidden });
    if (rows.size > LIMITS.rosterRows + ROWS_ABOVE_PEOPLE) throw tooManyRows();
    return rows.get(key);
  }

  return {
    put(line, column, value, { isStruck, isHidden } = {}) {
      // One character over the limit is kept, which marks the cell as too long.
      const text = value.slice(0, cellLength + 1).trim();
      if (text === '') return;
      if (line > lastLine || column >= lastColumn)
        throw new Refusal(413, 'roster_too_spread', { lastLine, lastColumn, line });
      const row = rowAt(line, line, isHidden);
      row.cells[column] = text;
      if (isStruck) row.struck[column] = true;
    },
    /** Adds a row of one cell, of which a line may have many. */
    putEntry: (line, text) => rowAt(Symbol(), line).cells.push(text),
    /** Repeats a merged cell in the rows that it spans, as with one parent beside two children. */
    fillDown(column, firstLine, finalLine) {
      const first = rows.get(firstLine);
      for (let line = firstLine + 1; first?.cells[column] && line <= finalLine; line++) {
        const row = rows.get(line);
        if (!row || row.cells[column]) return;
        row.cells[column] = first.cells[column];
        row.struck[column] = first.struck[column];
      }
    },
    rows: () =>
      [...rows.values()].map((row) => ({ ...row, cells: Array.from(row.cells, (cell) => cell ?? '') })),
  };
}
