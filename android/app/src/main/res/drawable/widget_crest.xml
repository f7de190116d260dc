<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="12dp"
    android:viewportWidth="160"
    android:viewportHeight="12">
    <path android:fillColor="@color/blue_wash" android:pathData="M0 6q20-10 40 0t40 0t40 0t40 0V12H0z" />
</vector>
