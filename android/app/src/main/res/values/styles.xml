<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/header</item>
        <!-- Visible until React renders the first screen. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Colors the text cursor, the selection handles and the date picker. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
