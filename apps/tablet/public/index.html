<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f2f3f6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0c0f" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f2f3f6;
      }
      #root {
        display: flex;
      }
      /* A field that takes the focus brings its label and its error into view with it. */
      input,
      textarea {
        scroll-margin-block: 36px 64px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0c0f;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Air Test needs JavaScript. Turn it on in this browser and reload the page.</noscript>
    <div id="root"></div>
  </body>
</html>
