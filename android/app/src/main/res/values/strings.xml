<resources>
    <string name="app_name">Sokuri</string>
</resources>
