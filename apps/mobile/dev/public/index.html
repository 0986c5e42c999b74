<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fanoos preview</title>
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
        overflow: clip;
      }

      /* A covered native screen keeps its layout. Without one, a list mounts all of its rows. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* Native inputs grow with their text, follow their own direction and have no focus ring. */
      textarea {
        field-sizing: content;
        unicode-bidi: isolate !important;
      }
      input,
      textarea {
        outline: none;
      }

      /* A phone's keyboard types capitals here; a computer's does not. */
      textarea[autocapitalize='characters'] {
        text-transform: uppercase;
      }

      /* Native Text swaps left and right under a right-to-left layout. */
      [style*='direction: ltr'] {
        --text-left: left;
        --text-right: right;
      }
      [style*='direction: rtl'] {
        --text-left: right;
        --text-right: left;
      }
      [style*='text-align: left'] {
        text-align: var(--text-left) !important;
      }
      [style*='text-align: right'] {
        text-align: var(--text-right) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
