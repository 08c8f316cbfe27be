<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Keyhue</string>
    <string name="input_method_subtype_label">English</string>
</resources>
