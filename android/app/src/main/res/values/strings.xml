<resources>
    <string name="app_name">Baravik</string>
    <string name="recording_channel">Track recording</string>
    <string name="widget_description">Last find, season count and current track</string>
    <string name="start_track">Start track</string>
    <string name="stop_track">Stop track</string>
    <string name="mark_find">Mark find here</string>
    <string-array name="start_track_phrases">
        <item>Start track</item>
        <item>Start recording</item>
    </string-array>
    <string-array name="stop_track_phrases">
        <item>Stop track</item>
        <item>Stop recording</item>
    </string-array>
    <string-array name="mark_find_phrases">
        <item>Mark find here</item>
        <item>Add find</item>
    </string-array>
</resources>
