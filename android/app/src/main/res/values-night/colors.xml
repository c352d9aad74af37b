<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">@color/brand_amber</color>
    <color name="window_background">#15130F</color>
</resources>
