<!-- The gradient spans the central two thirds, which a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path android:pathData="M0 0 H60 V60 H0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startColor="#7D74FF"
                android:startX="10"
                android:startY="10"
                android:endColor="#F0548B"
                android:endX="50"
                android:endY="50" />
        </aapt:attr>
    </path>
</vector>
