<resources>
    <string name="app_name">Trapline</string>
</resources>
