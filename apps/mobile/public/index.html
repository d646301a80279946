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
      :focus-visible {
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
