<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page_background">#E6EFFB</color>
    <color name="link">#1D55D6</color>
</resources>
