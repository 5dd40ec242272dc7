<resources>
    <string name="app_name">Боровик</string>
    <string name="recording_channel">Запись трека</string>
    <string name="widget_description">Последняя находка, итог сезона и текущий трек</string>
    <string name="start_track">Начать трек</string>
    <string name="stop_track">Остановить трек</string>
    <string name="mark_find">Отметить находку</string>
    <string-array name="start_track_phrases">
        <item>Начать трек</item>
        <item>Начать запись</item>
    </string-array>
    <string-array name="stop_track_phrases">
        <item>Остановить трек</item>
        <item>Остановить запись</item>
    </string-array>
    <string-array name="mark_find_phrases">
        <item>Отметить находку</item>
        <item>Добавить находку</item>
    </string-array>
</resources>
