<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      html {
        overflow: hidden;
      }

      body {
        margin: 0;
        overflow: clip;
        background: light-dark(#f6f6fa, #000);
      }

      #root {
        display: flex;
      }

      /* Inactive tabs stay mounted, and would otherwise take keyboard focus. */
      div:has(+ nav) > div > [aria-hidden='true'] {
        visibility: hidden;
      }

      [tabindex='0']:not(input, textarea):focus-visible {
        outline: 2px solid light-dark(#0058c7, #6cb4ff);
        outline-offset: 2px;

        /* Scroll views and tabs touch the window's edge, which would clip an outer ring. */
        &:is(div:not([role]), [role='tab']) {
          outline-offset: -4px;
        }
      }

      #print-frame {
        position: fixed;
        visibility: hidden;
      }

      #tab-notice {
        position: fixed;
        inset: 0;
        align-content: center;
        padding: 32px;
        font:
          15px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }

      #tab-notice h1 {
        font-size: 20px;
        text-wrap: balance;
      }

      /* A phone-sized frame in desktop windows. Touch devices keep their full width. */
      @media (min-width: 600px) and (not (pointer: coarse)) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#dadae3, #26262b);
        }

        /* Layout containment keeps fixed-position modal portals inside the frame. */
        body {
          contain: layout paint;
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow:
            0 0 0 6px light-dark(#1c1c1e, #48484f),
            0 24px 64px rgb(0 0 0 / 30%);
        }
      }
    </style>
  </head>
  <body>
    <noscript>The Kilowage preview needs JavaScript.</noscript>
    <div id="root"></div>
    <main id="tab-notice" hidden>
      <h1>Kilowage is open in another tab</h1>
      <p>The preview runs in one tab at a time. Close the other tab and it will start here.</p>
    </main>
  </body>
</html>
