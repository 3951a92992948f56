import { html } from '../domain/html';

export { html };

const a4Source = ({ language, title, body, styles }) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: A4;
            margin: 18mm;
          }
          body {
            margin: 0;
            font:
              11pt/1.6 'Hiragino Sans',
              'Noto Sans CJK JP',
              'Yu Gothic',
              sans-serif;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0 0 4mm;
            font-size: 20pt;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          th,
          td {
            padding: 1.5mm 2mm;
            border-bottom: 0.2mm solid gray;
            text-align: left;
          }
          tr {
            break-inside: avoid;
          }
        </style>
        ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;

/** A document for `printPage`, from `{language, title, body, styles}`. The last two are `html` templates. */
export const a4Page = (parts) => ({ title: parts.title, html: a4Source(parts) });
