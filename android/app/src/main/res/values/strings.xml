<resources>
  <string name="app_name">Pullthru</string>
</resources>
