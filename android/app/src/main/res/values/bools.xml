<resources>
    <bool name="is_json_mime_type_missing">true</bool>
    <bool name="is_light_theme">true</bool>
</resources>
