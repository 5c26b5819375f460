<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, viewport-fit=cover" />
    <title>Ridgeward preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/maplibre/maplibre-gl.css" />
    <style>
      @font-face {
        font-family: Archivo-Medium;
        src: url(/fonts/Archivo-Medium.ttf);
      }
      @font-face {
        font-family: Archivo-SemiBold;
        src: url(/fonts/Archivo-SemiBold.ttf);
      }
      @font-face {
        font-family: Lato-Regular;
        src: url(/fonts/Lato-Regular.ttf);
      }
      html {
        height: 100%;
        background: #dde1ea;
        overflow: hidden;
      }
      /* The transform keeps sheets, which are fixed, within the phone's width. */
      body {
        height: 100%;
        max-width: 430px;
        margin: auto;
        transform: scale(1);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* A covered screen keeps its size, as on a phone. With none, a list draws every row. */
      #root div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      svg {
        flex-shrink: 0;
      }
      input,
      textarea {
        outline: none;
      }
      /* The browser's switch has a teal thumb that the phone's has not. */
      div:has(+ input[role='switch']) {
        background: white !important;
        box-shadow: 0 0 0 1px #9ca3af;
      }
      dialog {
        width: 240px;
        padding: 20px;
        border: 0;
        border-radius: 16px;
        font: 14px Lato-Regular;
      }
      dialog h2 {
        margin: 0;
        font: 17px Archivo-Medium;
      }
      dialog button {
        width: 100%;
        height: 44px;
        margin-top: 8px;
        border: 0;
        border-radius: 10px;
        font: 15px Archivo-Medium;
      }
      dialog::backdrop {
        background: #0e173470;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/preview.js"></script>
  </body>
</html>
