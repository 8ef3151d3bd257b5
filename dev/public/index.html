<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Perennial</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#e6e2d6, #050706);
      }
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: light-dark(#f7f2e7, #111614);
        -webkit-font-smoothing: antialiased;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        height: 100%;
      }
      @media (min-width: 500px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
        }
        body {
          width: 390px;
          height: min(844px, 100vh - 24px);
          border-radius: 28px;
          box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
          /* Makes the body the containing block of modals, which have a fixed position. */
          contain: strict;
        }
      }
      /* Gives react-native-web's switch, its track and its thumb the shape of the phone's. */
      /* A descendant selector would restyle every row of a list whenever its height changes. */
      [style='height: 20px; width: 40px;'] {
        width: 48px !important;
        height: 28px !important;
      }
      [style^='background-color'][style$='border-radius: 10px;'] {
        height: 100% !important;
        border-radius: 14px !important;
      }
      [style*='height: 20px; margin-left:'] {
        width: 24px !important;
        height: 24px !important;
        margin: 2px !important;
        background-color: #fff !important;
      }
      [style*='height: 20px; margin-left: -20px;'] {
        margin-left: -26px !important;
      }
      /* A covered screen keeps its layout, as on a phone. At zero height, a list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;

        /* Once the text size simulation has read its styles, a skipped subtree measures as empty. */
        :root[data-large-text] & {
          content-visibility: visible;
          visibility: hidden;
        }
      }
      /* A phone detaches a hidden tab, so here it is neither restyled nor painted. */
      /* The delay lets a tab that mounts hidden measure its list first. */
      :root:not([data-large-text]) [aria-hidden='true'][style^='background-color'] {
        animation: skip-contents 0s 1s forwards;
      }
      @keyframes skip-contents {
        to {
          content-visibility: hidden;
        }
      }
      [data-scaled-text] {
        font-size: var(--scaled-font-size) !important;
        line-height: var(--scaled-line-height) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web reads the window dimensions from visualViewport.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
