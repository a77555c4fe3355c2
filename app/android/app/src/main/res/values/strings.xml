<resources>
    <string name="app_name">Grocer</string>
</resources>
