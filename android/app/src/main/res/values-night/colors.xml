<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page_background">#0B1220</color>
    <color name="link">#8AB4FF</color>
</resources>
