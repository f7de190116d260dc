<!-- Once connected, the service widens packageNames to the known browsers and the paused apps, and no further. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityEventTypes="typeWindowStateChanged|typeWindowContentChanged|typeViewFocused"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagReportViewIds|flagIncludeNotImportantViews"
    android:canRetrieveWindowContent="true"
    android:description="@string/watch_description"
    android:isAccessibilityTool="false"
    android:packageNames="app.ebbline"
    android:summary="@string/watch_summary" />
