<resources>
    <color name="page">#FAFAFA</color>
    <color name="accent">#047857</color>
    <color name="icon_background">#047857</color>
</resources>
