<resources>
    <string name="app_name">しめペン</string>
</resources>
