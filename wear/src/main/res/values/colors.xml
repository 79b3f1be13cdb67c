<resources>
  <color name="icon_background">#2E3250</color>
</resources>
