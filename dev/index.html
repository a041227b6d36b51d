<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Shimepen</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      @font-face {
        font-family: RoundedMplus1c-Medium;
        src: url(/medium.ttf);
      }
      @font-face {
        font-family: RoundedMplus1c-Bold;
        src: url(/bold.ttf);
      }
      /* Phones have an emoji font; a CI machine may not. */
      @font-face {
        font-family: RoundedMplus1c-Medium;
        src: url(/emoji.ttf);
        unicode-range: U+200D, U+1F000-1FAFF;
      }
      @font-face {
        font-family: RoundedMplus1c-Bold;
        src: url(/emoji.ttf);
        unicode-range: U+200D, U+1F000-1FAFF;
      }
      html {
        height: 100%;
        background: light-dark(#dce3ef, #060a14);
      }
      /* Containment keeps fixed-position modals inside the phone's width. */
      body {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: clip;
        contain: paint;
        line-break: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #root:empty::before {
        content: 'Building the preview…';
        margin: auto;
        font-family: sans-serif;
      }
      input,
      textarea {
        outline: none;
      }
      input:invalid {
        color: crimson;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
