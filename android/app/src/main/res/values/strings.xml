<resources>
    <string name="app_name">Shimepen</string>
</resources>
