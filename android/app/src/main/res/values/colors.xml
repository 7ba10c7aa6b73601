<resources>
    <!-- The same values as in src/Config/theme.js. -->
    <color name="primary">#1565C0</color>
    <color name="primary_light">#1976D2</color>
    <color name="primary_dark">#0D47A1</color>
</resources>
