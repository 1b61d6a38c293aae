<resources>
    <string name="app_name">Beatbook</string>
</resources>
