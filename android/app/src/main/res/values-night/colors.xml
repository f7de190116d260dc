<!-- nightPalette in src/theme/palettes.ts. -->
<resources>
    <color name="background">#22252A</color>
    <color name="card">#2E3238</color>
    <color name="text">#F4F5F7</color>
    <color name="muted">#B4B9C1</color>
    <color name="coral">#FF6F61</color>
    <color name="blue">#61AFFF</color>
    <color name="green">#58D68D</color>
    <color name="blue_wash">#253344</color>
    <color name="on_accent">#1E1E1E</color>
</resources>
