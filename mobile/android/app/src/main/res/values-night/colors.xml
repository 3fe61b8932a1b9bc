<resources>
    <!-- The background and accentText roles of src/theme/colors.ts. -->
    <color name="window_background">#000000</color>
    <color name="accent">#A39DFF</color>
</resources>
