<resources>
  <color name="splashscreen_background">#F2F5F7</color>
  <color name="iconBackground">#08566F</color>
  <color name="colorPrimary">#08566F</color>
  <color name="colorAccent">#08566F</color>
</resources>