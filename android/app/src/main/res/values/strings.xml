<resources>
    <string name="app_name">BluebonnetBenefits</string>
</resources>
