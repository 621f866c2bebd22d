<resources>
    <color name="brand">#D9362F</color>

    <!-- These match lightColors in src/theme/colors.ts. -->
    <color name="primary">#D9362F</color>
    <color name="surface">#FFFFFF</color>
</resources>
