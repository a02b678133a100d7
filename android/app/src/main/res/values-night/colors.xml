<resources>
  <color name="splashscreen_background">#0B1419</color>
  <color name="colorAccent">#6FCBE8</color>
</resources>