<resources>
    <color name="window_background">#151311</color>
</resources>
