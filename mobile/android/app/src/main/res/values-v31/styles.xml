<resources>
    <!-- From Android 12 the system draws the icon itself. -->
    <style name="LaunchTheme" parent="AppTheme" />
</resources>
