<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- `interactive-widget` keeps a screen's main button above a phone's keyboard. -->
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
        background: #f9fafb;
      }
      #root {
        display: flex;
      }
      /* A ring turns until the app's code has come. */
      #root:empty::before {
        content: '';
        width: 40px;
        height: 40px;
        margin: auto;
        border: 4px solid #1f4f8c;
        border-right-color: transparent;
        border-radius: 50%;
        animation: turn 1s linear infinite;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. इस ऐप के लिए JavaScript ज़रूरी है।</noscript>
    <div id="root"></div>
  </body>
</html>
