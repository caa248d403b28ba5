<resources>
  <color name="brand_background">#1A1A2E</color>
  <color name="brand_accent">#00BFFF</color>
</resources>
