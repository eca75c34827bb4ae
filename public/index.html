<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Gylebook</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #0c1218);
      }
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
    </style>
    <script>
      // Paints the chosen theme's ground before the app has loaded.
      document.documentElement.style.colorScheme =
        /"theme":"(light|dark)"/.exec(localStorage['gylebook.settings'])?.[1] ?? '';
    </script>
  </head>
  <body>
    <noscript>Gylebook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
