<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Manjira preview</title>
    <link rel="icon" href="data:," />
    <script>
      // At `/`, Expo appends the phone's entry point to this page. It serves /index.html unchanged.
      if (location.pathname === '/') {
        location.replace(`/index.html${location.search}`);
      }
    </script>
    <style>
      @font-face {
        font-family: HankenGrotesk-Regular;
        src: url('fonts/HankenGrotesk-Regular.ttf');
      }
      @font-face {
        font-family: HankenGrotesk-Medium;
        src: url('fonts/HankenGrotesk-Medium.ttf');
      }
      @font-face {
        font-family: HankenGrotesk-SemiBold;
        src: url('fonts/HankenGrotesk-SemiBold.ttf');
      }

      /* On Linux, Chromium falls back to Noto Sans Grantha for some Tamil words and draws boxes. */
      @font-face {
        font-family: HankenGrotesk-Regular;
        src: local('NotoSansTamil-Regular');
        unicode-range: U+0B80-0BFF;
      }
      @font-face {
        font-family: HankenGrotesk-Medium;
        src: local('NotoSansTamil-Regular');
        unicode-range: U+0B80-0BFF;
      }
      @font-face {
        font-family: HankenGrotesk-SemiBold;
        src: local('NotoSansTamil-Bold');
        unicode-range: U+0B80-0BFF;
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* A phone draws no browser focus ring or scroll bar track. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }

      /* Simulates a status bar, and on tall screens a notch and a home indicator, on the element
         that react-native-safe-area-context measures. */
      body > [style*='safe-area-inset-top'] {
        padding: 24px 0 0 !important;
      }
      @media (min-height: 760px) {
        body > [style*='safe-area-inset-top'] {
          padding: 47px 0 34px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
