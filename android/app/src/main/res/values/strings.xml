<resources>
    <string name="app_name">Inspector</string>
</resources>
