<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- With viewport-fit the app is told of the notch. With interactive-widget the keyboard shrinks the page. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8FAFF" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* Pulling a list down must not reload the app. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Turn it on in the browser's settings.</noscript>
    <div id="root"></div>
  </body>
</html>
