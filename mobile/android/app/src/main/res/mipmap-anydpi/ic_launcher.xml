<!-- The launcher icon on Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="40"
    android:viewportHeight="40">
    <path android:pathData="M0 20 a20 20 0 1 0 40 0 a20 20 0 1 0 -40 0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#7D74FF"
                android:startX="0"
                android:startY="0"
                android:endColor="#F0548B"
                android:endX="40"
                android:endY="40" />
        </aapt:attr>
    </path>
    <group android:translateX="8" android:translateY="8">
        <path
            android:pathData="@string/heart_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
