<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sonbit</title>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; }
      #root { display: flex; }
      /* As on a phone: scroll bars take no room, a long word wraps inside a row, and Korean breaks between words. */
      * { scrollbar-width: none; }
      [dir="auto"] { min-width: 0; }
      :lang(ko), :lang(en) { word-break: keep-all; }
      /* A phone keeps the layout of a covered screen. With no size, its lists would mount and load every row. */
      /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style */
      [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden; pointer-events: none; }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
