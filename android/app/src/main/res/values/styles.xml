<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/blue</item>
    </style>

    <style name="WidgetPanic">
        <item name="android:layout_height">44dp</item>
        <item name="android:autoSizeMaxTextSize">17sp</item>
        <item name="android:autoSizeMinTextSize">10dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:background">@drawable/widget_pill</item>
        <item name="android:fontFamily">sans-serif-black</item>
        <item name="android:gravity">center</item>
        <item name="android:maxLines">1</item>
        <item name="android:text">@string/panic</item>
        <item name="android:textColor">@color/on_accent</item>
    </style>
</resources>
