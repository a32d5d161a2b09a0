<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Trapline</title>
    <link rel="icon" href="/app-assets/logo.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
    <script src="/dev/index.bundle?platform=web" defer></script>
  </head>
  <body>
    <div id="root">
      <img class="splash" src="/app-assets/logo.svg" alt="Loading Trapline" />
    </div>
  </body>
</html>
