<resources>
    <color name="header">#1B4D2E</color>
    <color name="primary">#23613A</color>
</resources>
