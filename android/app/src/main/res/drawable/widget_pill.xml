<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#33000000">
    <item>
        <shape>
            <solid android:color="@color/coral" />
            <corners android:radius="60dp" />
        </shape>
    </item>
</ripple>
