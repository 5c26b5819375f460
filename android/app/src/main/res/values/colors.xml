<resources>
  <color name="splashscreen_background">#0E1734</color>
  <color name="iconBackground">#0E1734</color>
  <color name="colorPrimary">#0E1734</color>
</resources>