<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Assistant passes the shortcutId of the binding that matches the spoken feature. -->
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="by.baravik.app.ShortcutActivity"
            android:targetPackage="by.baravik.app">
            <parameter android:name="feature" android:key="shortcutId" />
        </intent>
    </capability>

    <shortcut
        android:icon="@drawable/ic_start_track"
        android:shortcutId="startTrack"
        android:shortcutShortLabel="@string/start_track">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="by.baravik.app.ShortcutActivity"
            android:targetPackage="by.baravik.app">
            <extra android:name="shortcutId" android:value="startTrack" />
        </intent>
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/start_track_phrases" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_stop_track"
        android:shortcutId="stopTrack"
        android:shortcutShortLabel="@string/stop_track">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="by.baravik.app.ShortcutActivity"
            android:targetPackage="by.baravik.app">
            <extra android:name="shortcutId" android:value="stopTrack" />
        </intent>
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/stop_track_phrases" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_mark_find"
        android:shortcutId="markFind"
        android:shortcutShortLabel="@string/mark_find">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="by.baravik.app.ShortcutActivity"
            android:targetPackage="by.baravik.app">
            <extra android:name="shortcutId" android:value="markFind" />
        </intent>
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@array/mark_find_phrases" />
        </capability-binding>
    </shortcut>
</shortcuts>
