<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M6,10.5h12a1.5,1.5 0,0 1,0 3h-12a1.5,1.5 0,0 1,0 -3z" />
</vector>
