<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Video</title>
    <style>
      body {
        margin: 0;
        background: #000;
      }
      video {
        display: block;
        width: 100vw;
        height: 100vh;
      }
    </style>
  </head>
  <body>
    <video
      src="$name.mp4"
      poster="$name.jpg"
      autoplay
      controls
      playsinline
    ></video>
  </body>
</html>
