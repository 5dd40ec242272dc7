<!-- The values of app/config/theme.js. -->
<resources>
    <color name="accent">#3F6B2A</color>
    <color name="background">#F4F2EC</color>
    <color name="text">#24281F</color>
    <color name="secondary_text">#5A6052</color>
</resources>
