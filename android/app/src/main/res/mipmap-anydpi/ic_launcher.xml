<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="-18"
        android:translateY="-18">
        <path
            android:fillColor="#047857"
            android:pathData="M54,20a34,34 0 1 0 0,68a34,34 0 1 0 0,-68z" />
        <path
            android:fillColor="#10B981"
            android:pathData="M46,31h16a6,6 0 0 1 6,6v34a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-34a6,6 0 0 1 6,-6z" />
        <path
            android:pathData="M40,47v-10a6,6 0 0 1 6,-6h16a6,6 0 0 1 6,6v10M68,61v10a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-10M51,71h6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
        <path
            android:pathData="M32,54h14l4.5,-10l7,19l4.5,-9h14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
