<resources>
    <color name="brand_primary">#1565C0</color>
    <color name="brand_primary_dark">#0D47A1</color>
</resources>
