<!-- src/assets/icon.svg, cropped, in the colours of the current theme. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <group android:translateX="-16" android:translateY="-16">
        <path
            android:pathData="M22 33q13-15 26 0t26 0"
            android:strokeColor="@color/coral"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M22 51q13-7 26 0t26 0"
            android:strokeColor="@color/blue"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M22 68h52"
            android:strokeColor="@color/green"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
