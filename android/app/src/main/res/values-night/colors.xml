<resources>
  <color name="splashscreen_background">#1a1612</color>
  <color name="colorPrimary">#eba273</color>
</resources>