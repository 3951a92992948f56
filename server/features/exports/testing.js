import readWorkbook from 'read-excel-file/node';

/** A workbook's rows by sheet name, in the sheets' order. */
export const sheetsOf = async (bytes) =>
  new Map((await readWorkbook(Buffer.from(bytes), { trim: false })).map(({ sheet, data }) => [sheet, data]));

/** Each row as one line, with `TIME` for a timestamp. */
export const linesOf = (rows) => rows.map((row) => row.join('|').replace(/\d{4}-[-\d: ]+/, 'TIME'));
