<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/header" />
    <!-- Android 12's splash screen draws its icon at 288 dp, so the mark does not move when it ends. -->
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/bluebonnet_mark"
        android:gravity="center" />
</layer-list>
