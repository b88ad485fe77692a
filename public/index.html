<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tappet</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline-offset: -2px;
      }
      select {
        appearance: none;
        text-overflow: ellipsis;
      }
      * {
        scrollbar-width: thin;
      }
    </style>
  </head>
  <body>
    <noscript>Tappet needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
