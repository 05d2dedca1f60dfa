<resources>
    <string name="app_name">Park Guide</string>
</resources>
