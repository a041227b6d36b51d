<resources>
    <color name="background">#f5f8fd</color>
    <color name="primary">#1d4ed8</color>
    <color name="ic_launcher_background">#dbeafe</color>
</resources>
