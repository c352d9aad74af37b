<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar icon, which JavaScript names as a notification's smallIcon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M18,8 h60 a10,10 0 0 1 10,10 v60 a10,10 0 0 1 -10,10 h-60 a10,10 0 0 1 -10,-10 v-60 a10,10 0 0 1 10,-10 z
            M17,25 h62 a4,4 0 0 1 4,4 v38 a4,4 0 0 1 -4,4 h-62 a4,4 0 0 1 -4,-4 v-38 a4,4 0 0 1 4,-4 z
            M18,13 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M32,13 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M46,13 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M60,13 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M74,13 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M18,76 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M32,76 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M46,76 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M60,76 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z
            M74,76 h4 a2,2 0 0 1 2,2 v3 a2,2 0 0 1 -2,2 h-4 a2,2 0 0 1 -2,-2 v-3 a2,2 0 0 1 2,-2 z" />
    <path
        android:pathData="M31.5,34 v28 M42.5,34 v28 M53.5,34 v28 M64.5,34 v28 M23,57 L73,39"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
</vector>
