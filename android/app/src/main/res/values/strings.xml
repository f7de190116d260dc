<resources>
    <string name="app_name">Ebbline</string>
    <string name="tagline">Let it pass.</string>
    <string name="panic">Panic</string>

    <string name="widget_description">Your day count, and Panic in one tap.</string>
    <plurals name="widget_days">
        <item quantity="one">day</item>
        <item quantity="other">days</item>
    </plurals>

    <string name="watch_summary">Interrupts the sites and apps that you choose.</string>
    <string name="watch_description">Ebbline reads the address bar of your browsers and sees when an app that you paused is open. On a match, it presses Back or leaves the app, then plays your interruption.\n\nIt reads no pages, messages or passwords. Addresses are matched on this phone. Only the outcome and the name of a blocked site are saved and synced to your account, and you can turn site names off in Ebbline’s settings.</string>

    <string name="filter_channel">Running in the background</string>
    <string name="filter_notice">Ebbline is running</string>
</resources>
