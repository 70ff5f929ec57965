<resources>
    <string name="app_name">Siteround</string>
</resources>
