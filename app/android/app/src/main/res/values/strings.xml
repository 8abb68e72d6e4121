<resources>
  <string name="app_name">Exhibition</string>
</resources>
