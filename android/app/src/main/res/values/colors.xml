<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Text cursors and system dialogs. The brand amber is too pale to read on a light page. -->
    <color name="accent">#7D5700</color>
    <color name="brand_amber">#F2B134</color>
    <color name="launcher_background">#15130F</color>
    <color name="window_background">#FFF8F1</color>
</resources>
