<resources>
  <color name="splashscreen_background">#efe6d9</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#96461c</color>
</resources>