<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/generated/icon-192.png" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f4eee3" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0a1936" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: light-dark(#f4eee3, #0a1936);
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script src="/boot.js"></script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
