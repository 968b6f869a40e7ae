<resources>
    <string name="app_name">SensorCompanion</string>
</resources>
