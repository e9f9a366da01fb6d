<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#0F3B2A" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Where UK tree work gets staffed: jobs, tickets and compliance." />
    <link rel="icon" href="/favicon.svg" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Tree Jobs</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f3b2a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Tree Jobs needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
