<resources>
    <string name="app_name">Sensor Companion</string>
</resources>
