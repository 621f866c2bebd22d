<resources>
    <!-- These match darkColors in src/theme/colors.ts. -->
    <color name="primary">#FF7B72</color>
    <color name="surface">#141414</color>
</resources>
