<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" />
    <title>HR Timesheet Expense</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f3f4f7, #0d0f13);
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        font: 600 16px system-ui;
      }
      :focus-visible {
        outline: 2px solid light-dark(#1f44a3, #9db8ff);
        outline-offset: -2px;
      }
      /* On a filled button the ring has the button's own colour. */
      button:focus-visible {
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #191c22);
      }
      [role="table"] [role="row"]:has(:focus-visible) {
        background-image: linear-gradient(#8a92a11f 0 0);
      }
      @media (hover: hover) {
        :is(button, [role="radio"], [role="checkbox"], [role="row"][tabindex]):not([aria-disabled="true"]):hover {
          background-image: linear-gradient(#8a92a11f 0 0);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Questa app richiede JavaScript.</noscript>
    <div id="splash"><img src="/icon.svg" alt="" width="56" height="56" />HR Timesheet Expense</div>
    <div id="root"></div>
  </body>
</html>
