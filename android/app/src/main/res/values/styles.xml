<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The launch screen. From Android 12 the system draws the launcher icon on this colour. -->
        <item name="android:windowBackground">@color/page_background</item>
        <item name="android:statusBarColor">@color/page_background</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>
        <!-- The caret and the selection handles. -->
        <item name="colorAccent">@color/link</item>
        <!-- The app draws its own text fields, without the platform's underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
