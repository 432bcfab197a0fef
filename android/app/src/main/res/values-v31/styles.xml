<resources>
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/bluebonnet_mark</item>
        <item name="android:windowSplashScreenBackground">@color/header</item>
    </style>
</resources>
