<resources>
    <color name="launcher_ground">#22252A</color>
</resources>
