<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f8f9ff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0c1220" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        --page: #f8f9ff;
        --focus: #4648d4;
        --scrollbar: #c5cbe0;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0c1220;
          --focus: #a9abff;
          --scrollbar: #3d4a6b;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: var(--scrollbar) transparent;
      }
      /* Text takes its room as on a phone: it shrinks only where a style says so, and then breaks a long word. */
      :where([dir='auto']:not(input, textarea)) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      :where(:focus-visible, input[type='date']:focus-within) {
        outline: 2px solid var(--focus);
        outline-offset: 2px;
      }
      /* A dialog keeps its ring, because Tab stops on it when it goes round. */
      [tabindex='-1']:focus-visible:not([aria-modal] *) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Schooldesk needs JavaScript. Turn it on for this site and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
