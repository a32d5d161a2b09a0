<resources>
    <string name="app_name" translatable="false">Trapline</string>
</resources>
