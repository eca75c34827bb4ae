<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Gylebook</title>
    <!-- Inline, or the browser would fetch it again at every screen. `npm run icons` draws it. -->
    <link
      rel="icon"
      href="data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAYAAABzenr0AAAACXBIWXMAAAsTAAALEwEAmpwYAAADQ0lEQVRYhb2XW0gUYRTH56mXnrKa6SKUYYG9WA9WhmRpkJaZYEhlOZOrrqSuZpimtO5qupkrGdl6mcESySzyWmDRbQspupkEFj0oJWVm3qXCRP7xDe2yu636rY4d+D18Z//fnP+ePbBzGMYmlseVL+EESb+UF19zvDTGCRIUgRdHWUF6xQpS9oojVYsZZ8HyUhjHS8OKFZ0ScYiNkkKdFZ+c/+KWjkiTVhPLSdtn+c3dVZXQVpvx6E0HGlrbEZJbT32XFaRBd5XoxnC8qKO95J91Ay86PmDyZx/ed3XicXsHMN5vZeLHN4QbGulN8KKW4QSxjUa8KrYSPb3ddgWd0fr2vStdeMXQTHtW1UN0dn+csbiFwYEvyKkx0wzkCDOTKOr8berCjkQam2c0wcwkkO48n7WBkuZnczegrTbP2kDG5QdzN7Am/gqan7bLE+8KTU/b4aG+PHcDnCAhOTECtWnrXYLcoXk2QyPSHQ/BR/0Cl8hO2aucAU3KYXTnL0Rpuj8iExPwLsdNPk9HUsoR5Qwc1iTh87lF2HMsQz7nnQyTz9MRqdEoZyA4IRM951m0FXjiijYAfvG5+FS0TM5NRVBClnIGNqnPovfiSiuatFjUndlml3PEJ65AOQMeKhP6ylZbaTTsQHK62i7nyOpok3IGOEFCd5kX+qW1Mj3l67BRbcTdou3WnC1ES/tchlb4pmwLBqvWy3SJG8gfidwZS86WNpOv8gYeXNqFoaveMgPV3hDS0xGWmm3N2XK/JEh5A9cvRGDkho+V3mub4Zd4Dl9rfO3yhNriCOUNXDJGY6x+qx3FhTE4a4j/J19iVClvQG/Q4MctfzsGGrYjKDUfTeWR+N4QgK91gXJeZ0hW3kCS/hR+tez8h56G3Th0Sg+PmFJ4xprwrXmXrKU3wIujNMKDmTkYvxc8JeEZeQg4Xojhlj04kJlLZ4CXhhl5C6IQB54wYsIcSkVAahH9SykrSNk0Yi+1CRNP9mOydXp+PwmXtVQGePE0Q3Y1si7RXDhZqIP5ZgIe3zzmFPIZ0bi0mJBghYp9/3s1445WhMjFLUF2NeJqvovLNRyLW4K0hMwEGQ6yNChXWBxhefEl+c2tbf8bfwAcsRd4Cdbt/gAAAABJRU5ErkJggg=="
    />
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
