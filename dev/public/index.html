<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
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
      /* The installed face that is nearest to a phone's own. */
      body * {
        font-family:
          -apple-system, BlinkMacSystemFont, Roboto, Inter, "Segoe UI", Arial, sans-serif !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
