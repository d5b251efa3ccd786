<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A multi-line field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      :where(:focus-visible, div:has(> input[type="checkbox"]:focus-visible)) {
        outline: 2px solid var(--accent);
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>The diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
