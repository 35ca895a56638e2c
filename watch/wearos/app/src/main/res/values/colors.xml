<resources>
  <color name="accent">#FF6A33</color>
  <color name="launcher_background">#14181D</color>
</resources>
