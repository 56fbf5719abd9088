<resources>
    <string name="app_name">Ortolo</string>
</resources>
