<resources>
    <string name="app_name">Guía de parques</string>
</resources>
