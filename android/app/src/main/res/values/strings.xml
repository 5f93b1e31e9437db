<resources>
    <string name="app_name">Threeprong</string>
</resources>
