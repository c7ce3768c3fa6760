<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="74" android:viewportHeight="74">
  <path android:fillColor="#FFFFFF"
    android:pathData="M2,37a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z M27,37a10,10 0 1,0 20,0a10,10 0 1,0 -20,0z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="4"
    android:pathData="M54,37a8,8 0 1,0 16,0a8,8 0 1,0 -16,0z" />
</vector>
