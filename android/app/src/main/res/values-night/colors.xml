<resources>
    <color name="background">#0d1424</color>
    <color name="primary">#8ab4ff</color>
</resources>
