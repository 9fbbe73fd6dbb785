<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Device Sensor Inspector: preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel" aria-label="Preview controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
