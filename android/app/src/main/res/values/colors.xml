<!-- dayPalette in src/theme/palettes.ts. -->
<resources>
    <color name="background">#F5F5F5</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#1E1E1E</color>
    <color name="muted">#5A6069</color>
    <color name="coral">#BF3A2B</color>
    <color name="blue">#1565C0</color>
    <color name="green">#1B7340</color>
    <color name="blue_wash">#E6F0FB</color>
    <color name="on_accent">#FFFFFF</color>
</resources>
