<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- Keychain entries are left out: their Keystore keys cannot leave the device. -->
    <device-transfer>
        <include domain="file" path="journal" />
    </device-transfer>
</data-extraction-rules>
