<!-- src/assets/icon.svg, in the middle two thirds that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M22 33q13-15 26 0t26 0"
            android:strokeColor="#FF6F61"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M22 51q13-7 26 0t26 0"
            android:strokeColor="#61AFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:pathData="M22 68h52"
            android:strokeColor="#58D68D"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
