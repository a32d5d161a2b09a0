<resources>
    <color name="background">#121212</color>
    <color name="surface">#222222</color>
    <color name="primary">#25C088</color>
</resources>
