<resources>
    <string name="app_name">소쿠리</string>
</resources>
