<!-- A launcher shows the central two thirds of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="@string/heart_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
