<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut android:icon="@mipmap/ic_launcher" android:shortcutId="panic" android:shortcutShortLabel="@string/panic">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.ebbline.PanicShortcutActivity"
            android:targetPackage="app.ebbline" />
    </shortcut>
</shortcuts>
