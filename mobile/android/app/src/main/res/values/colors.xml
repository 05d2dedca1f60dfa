<resources>
    <color name="page">#1A1E16</color>
    <color name="accent">#A3BA8E</color>
    <color name="icon_ground">#2A3A24</color>
</resources>
