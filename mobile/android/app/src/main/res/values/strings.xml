<resources>
    <string name="app_name">ParkGuide</string>
</resources>
