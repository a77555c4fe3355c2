<resources>
    <color name="icon_background">#1f7a4d</color>
    <color name="window_background">#f7f5f1</color>
</resources>
