<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <title>PDF viewer</title>
    <link rel="stylesheet" href="../pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="../theme.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="container" tabindex="0"><div class="pdfViewer"></div></div>
    <p id="page-indicator" class="state" hidden></p>
    <div id="loading" class="state panel">
      <p class="secondary">Opening…</p>
      <progress value="0" aria-label="Loading"></progress>
    </div>
    <form id="password" class="state panel card" hidden>
      <h2>This PDF is locked</h2>
      <label>Password<input type="password" name="password" autocomplete="off" required /></label>
      <p id="incorrect-password" class="notice error" role="alert" hidden>That password didn’t open it.</p>
      <button class="button">Open</button>
    </form>
    <div id="failure" class="state panel card" role="alert" hidden>
      <h2>This didn’t load</h2>
      <p id="failure-reason" class="secondary"></p>
      <button id="retry" class="button">Retry</button>
    </div>
  </body>
</html>
