<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/launcher_background" />
  <foreground>
    <inset android:drawable="@drawable/ic_logo_accent" android:inset="29%" />
  </foreground>
</adaptive-icon>
