<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#F6F5F1" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#101317" media="(prefers-color-scheme: dark)">
    <title>Carpool Organizer</title>
    <link rel="manifest" href="/manifest.json">
    <link rel="icon" href="/icons/192.png">
    <link rel="apple-touch-icon" href="/icons/192.png">
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f6f5f1, #101317);
        font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      /* Shows while the app is being fetched. */
      #root:empty::after {
        content: "";
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid light-dark(#e4ebfd, #1c2b4a);
        border-top-color: light-dark(#1d4ed8, #8fb4ff);
        border-radius: 50%;
        animation: spin 1s linear infinite;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
      /* Two rings, so that one of them stands out on any fill. */
      :focus-visible {
        box-shadow: inset 0 0 0 5px light-dark(#f6f5f1, #101317);
        outline: 3px solid light-dark(#16191d, #f1f3f5);
        outline-offset: -3px;
      }
    </style>
  </head>
  <body>
    <noscript>Carpool Organizer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
