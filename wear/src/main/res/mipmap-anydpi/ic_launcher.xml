<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/icon_background" />
  <foreground>
    <inset android:drawable="@drawable/crest" android:inset="21%" />
  </foreground>
</adaptive-icon>
