<resources>
    <string name="app_name">기기·센서 인스펙터</string>
    <string name="launcher_name">인스펙터</string>
</resources>
