<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40,47v-10a6,6 0 0 1 6,-6h16a6,6 0 0 1 6,6v10M68,61v10a6,6 0 0 1 -6,6h-16a6,6 0 0 1 -6,-6v-10M51,71h6"
        android:strokeColor="#000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
    <path
        android:pathData="M32,54h14l4.5,-10l7,19l4.5,-9h14"
        android:strokeColor="#000000"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
</vector>
