<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#07070F" />
    <meta name="color-scheme" content="dark" />
    <title>Pabal</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #07070f;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #ffffff33 transparent;
      }
      textarea {
        field-sizing: content;
        max-height: 60vh;
      }
      :focus-visible {
        outline: 2px solid #ffffff;
        outline-offset: -2px;
      }
      :is(input, textarea, select):focus-visible {
        outline: 1px solid #00ff88;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>파발을 사용하려면 JavaScript를 켜 주세요. Pabal needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
