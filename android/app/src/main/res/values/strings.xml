<resources>
    <string name="app_name">BreweryCheck</string>
</resources>
