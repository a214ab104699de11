<resources>
    <string name="app_name">Brewery Check</string>
</resources>
