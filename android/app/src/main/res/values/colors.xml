<!-- The values of src/Themes/colors.js. -->
<resources>
    <color name="header">#085CA7</color>
    <color name="icon_background">#085CA7</color>
    <color name="primary">#085CA7</color>
</resources>
