<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Siteround</title>
    <style>
      /* Visible until Vite has served the modules and the page mounts. */
      body:not(:has(div))::before {
        content: 'Loading Siteround…';
        display: block;
        padding-top: 40vh;
        font: 16px sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <script type="module" src="/selectPage.ts"></script>
  </body>
</html>
