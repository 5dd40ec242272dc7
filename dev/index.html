<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baravik</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Device panel"></aside>
    <script type="module" src="/index.js"></script>
  </body>
</html>
