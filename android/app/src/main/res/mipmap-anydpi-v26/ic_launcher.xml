<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/icon_background" />
    <foreground android:drawable="@drawable/bluebonnet_mark" />
    <!-- A themed icon uses only the drawable's alpha channel. -->
    <monochrome android:drawable="@drawable/bluebonnet_mark" />
</adaptive-icon>
