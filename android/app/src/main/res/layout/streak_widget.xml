<!-- A launcher draws this, and it cannot load the app's fonts. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_ground"
    android:orientation="vertical"
    android:padding="10dp">

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginBottom="20dp"
        android:layout_weight="1"
        android:paddingStart="6dp"
        android:paddingEnd="6dp">

        <LinearLayout
            android:id="@+id/widget_streak"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:layout_marginEnd="28dp"
            android:orientation="vertical"
            android:visibility="gone">

            <TextView
                android:id="@+id/widget_count"
                android:layout_width="match_parent"
                android:layout_height="0dp"
                android:layout_weight="1"
                android:autoSizeMaxTextSize="72dp"
                android:autoSizeMinTextSize="13dp"
                android:autoSizeTextType="uniform"
                android:fontFamily="sans-serif-black"
                android:gravity="bottom|start"
                android:includeFontPadding="false"
                android:maxLines="1"
                android:textColor="@color/text" />

            <TextView
                android:id="@+id/widget_unit"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:fontFamily="sans-serif-medium"
                android:includeFontPadding="false"
                android:maxLines="1"
                android:textColor="@color/muted"
                android:textSize="15sp" />
        </LinearLayout>

        <TextView
            android:id="@+id/widget_blank"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:layout_marginEnd="28dp"
            android:autoSizeMaxTextSize="24sp"
            android:autoSizeMinTextSize="13sp"
            android:autoSizeTextType="uniform"
            android:fontFamily="sans-serif-black"
            android:gravity="bottom|start"
            android:maxLines="2"
            android:text="@string/tagline"
            android:textColor="@color/text" />

        <ImageView
            android:layout_width="24dp"
            android:layout_height="24dp"
            android:layout_gravity="top|end"
            android:layout_marginTop="6dp"
            android:importantForAccessibility="no"
            android:src="@drawable/mark" />
    </FrameLayout>

    <TextView android:id="@+id/widget_panic" style="@style/WidgetPanic" android:layout_width="match_parent" />
</LinearLayout>
