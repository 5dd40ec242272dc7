<resources>
    <string name="app_name">Баравік</string>
    <string name="recording_channel">Запіс трэка</string>
    <string name="widget_description">Апошняя знаходка, вынік сезона і бягучы трэк</string>
    <string name="start_track">Пачаць трэк</string>
    <string name="stop_track">Спыніць трэк</string>
    <string name="mark_find">Адзначыць знаходку</string>
    <string-array name="start_track_phrases">
        <item>Пачаць трэк</item>
        <item>Пачаць запіс</item>
    </string-array>
    <string-array name="stop_track_phrases">
        <item>Спыніць трэк</item>
        <item>Спыніць запіс</item>
    </string-array>
    <string-array name="mark_find_phrases">
        <item>Адзначыць знаходку</item>
        <item>Дадаць знаходку</item>
    </string-array>
</resources>
