<resources>
    <string name="app_name">Fondly</string>
</resources>
