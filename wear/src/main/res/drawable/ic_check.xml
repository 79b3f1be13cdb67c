<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M4,12.5L6,10.5L9.5,14L18,5.5L20,7.5L9.5,18z" />
</vector>
