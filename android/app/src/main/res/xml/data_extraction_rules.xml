<!-- Android 12 and later. On earlier versions, fullBackupContent="false" disables backup. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- Holds both the SQLite database and AsyncStorage. -->
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
