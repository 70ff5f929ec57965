<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Siteround map</title>
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <div id="map"></div>
    <div id="picker-pin"></div>
    <p id="region-notice" hidden></p>
    <p id="attribution">© OpenStreetMap contributors</p>
    <script src="page.js"></script>
  </body>
</html>
