<resources>
    <bool name="is_json_mime_type_missing">false</bool>
</resources>
