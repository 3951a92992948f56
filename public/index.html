<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a0a0a" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>コミュニティ連絡網</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* Japanese lines break between phrases, and never leave one letter on the last. */
        word-break: auto-phrase;
      }
      /* A phrase wider than its box still breaks. */
      :lang(ja) [dir='auto'] {
        overflow-wrap: anywhere;
      }
      textarea {
        word-break: normal;
      }
      #root {
        display: flex;
      }
      /* On a slow connection the app takes seconds to arrive, and a blank page looks broken. */
      #root:empty::before {
        content: '';
        width: 80px;
        height: 80px;
        margin: auto;
        border-radius: 24px;
        background: url('/icon-192.png') center / cover;
      }
      /* Inside the control, where no scrolling row or card can cut it off. */
      body :focus-visible {
        outline: 3px solid var(--ink);
        outline-offset: -2px;
      }
      body :is(input, textarea):focus-within {
        outline: 3px solid var(--accent);
        outline-offset: -2px;
      }
      body :is(input, textarea)[aria-invalid='true']:focus-within {
        outline-color: var(--danger);
      }
      body h1:focus-visible {
        outline: none;
      }
      /* A covered screen keeps its layout. A list whose rows have no height would draw and fetch them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript を有効にしてください。 Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
