<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the system draws the launch screen itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>
</resources>
