<resources>
    <color name="header">#0B3A66</color>
    <color name="primary">#8CC2F5</color>
</resources>
