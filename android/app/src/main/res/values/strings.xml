<resources>
    <string name="app_name">Baravik</string>
</resources>
