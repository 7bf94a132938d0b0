<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Sitwell preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        position: relative;
        overflow: clip;
      }
      /* A browser scrolls `overflow: hidden` to reveal a focused table, which offsets hit testing. */
      [data-testid='plan-canvas'] {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
