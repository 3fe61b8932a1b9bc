<resources>
    <!-- The background and accentText roles of src/theme/colors.ts. -->
    <color name="window_background">#FFFFFF</color>
    <color name="accent">#5146E0</color>
</resources>
