import be from './be.json';
import en from './en.json';
import ru from './ru.json';

export const resources = { ru: { translation: ru }, be: { translation: be }, en: { translation: en } };
