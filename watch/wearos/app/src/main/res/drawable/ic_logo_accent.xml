<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="32"
  android:viewportHeight="32">
  <path
    android:pathData="M16.6,3L4.4,30M3.6,23.8l5.8,2.6M27.6,3L15.4,30M14.6,23.8l5.8,2.6"
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2.3" />
  <path
    android:pathData="M16.6,3l-2.3,5.1M27.6,3l-2.3,5.1"
    android:strokeColor="@color/accent"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="4" />
</vector>
