<resources>
    <string name="app_name">Reeltally</string>
</resources>
