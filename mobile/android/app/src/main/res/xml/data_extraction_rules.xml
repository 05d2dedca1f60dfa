<!-- Android 12 and later copy data to a new phone whatever allowBackup says. Map packs can be downloaded again. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="guide/maps" />
        <exclude domain="file" path="guide/tmp" />
    </device-transfer>
</data-extraction-rules>
