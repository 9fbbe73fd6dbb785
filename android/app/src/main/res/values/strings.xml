<resources>
    <string name="app_name">Device Sensor Inspector</string>
    <string name="launcher_name">Inspector</string>
</resources>
