<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link
      rel="icon"
      href="data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 48 48'><circle cx='24' cy='24' r='18' fill='none' stroke='coral' stroke-width='7'/></svg>"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }

      /* The safe-area library measures a probe element. These are an iPhone's insets. */
      .phone-insets > [style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }

      /* A Modal renders in a child of body. Confine it to the phone frame. */
      .framed > div:has([aria-modal]) {
        position: fixed;
        top: var(--frame-top);
        left: var(--frame-left);
        width: var(--frame-width);
        height: var(--frame-height);
        border-radius: var(--frame-radius);
        contain: paint;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
