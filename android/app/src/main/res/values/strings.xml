<resources>
    <string name="app_name" translatable="false">Bluebonnet Benefits</string>
</resources>
