<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/widget_card" />
    <item android:height="60dp" android:gravity="bottom|fill_horizontal">
        <shape>
            <solid android:color="@color/blue_wash" />
            <corners android:bottomLeftRadius="@dimen/widget_radius" android:bottomRightRadius="@dimen/widget_radius" />
        </shape>
    </item>
    <item
        android:height="12dp"
        android:bottom="59dp"
        android:drawable="@drawable/widget_crest"
        android:gravity="bottom|fill_horizontal" />
</layer-list>
