<resources>
    <string name="app_name">Tagworth</string>
</resources>
