/** Each entry is one name in Belarusian, Russian and English. */
const NAMES = {
  village: [
    'Залессе|Залесье|Zaliessie',
    'Сасноўка|Сосновка|Sasnouka',
    'Бярозаўка|Берёзовка|Biarozauka',
    'Дуброва|Дуброва|Dubrova',
    'Зарэчча|Заречье|Zarechcha',
    'Баравая|Боровая|Baravaya',
    'Альхоўка|Ольховка|Alkhouka',
    'Крыніцы|Криницы|Krynitsy',
    'Рудня|Рудня|Rudnia',
    'Ліпнікі|Липники|Lipniki',
    'Смалярня|Смолярня|Smaliarnia'
  ],
  locality: [
    'Чысты Бор|Чистый Бор|Chysty Bor',
    'Воўчы Лог|Волчий Лог|Vouchy Loh',
    'Лісіныя Горы|Лисьи Горы|Lisinyia Hory',
    'Верасы|Верасы|Vierasy',
    'Доўгая Града|Долгая Гряда|Douhaya Hrada',
    'Стары Ельнік|Старый Ельник|Stary Yelnik',
    'Барсукі|Барсуки|Barsuki'
  ],
  lake: [
    'воз. Ціхае|оз. Тихое|Lake Tsikhaye',
    'воз. Чорнае|оз. Чёрное|Lake Chornaye',
    'воз. Белае|оз. Белое|Lake Bielaye'
  ],
  river: ['Вольша|Ольша|Volsha', 'Лазоўка|Лозовка|Lazouka']
};

/** Returns the name attributes of the feature of `kind` in a grid cell. Adjacent cells get different names. */
export function getNameAttributes(kind, column, row) {
  const [be, ru, en] = NAMES[kind].at((column + 4 * row) % NAMES[kind].length).split('|');
  return { name: be, name_be: be, name_ru: ru, name_en: en };
}
