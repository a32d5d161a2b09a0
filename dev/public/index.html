<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trapline preview</title>
    <link rel="icon" href="/app-assets/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/panel.css" />
    <script src="/dev/panel/index.bundle?platform=web" defer></script>
  </head>
  <body>
    <div id="root"><p>Building the preview…</p></div>
  </body>
</html>
