import { LANGUAGES } from 'config/constants';
import core from './core.json';
import editor from './editor.json';
import finds from './finds.json';
import journal from './journal.json';
import native from './native.json';
import region from './region.json';
import returnPath from './return-path.json';
import scanner from './scanner.json';
import secrets from './secrets.json';
import tracks from './tracks.json';
import zones from './zones.json';

const AREAS = [core, editor, finds, journal, native, region, returnPath, scanner, secrets, tracks, zones];

export const resources = Object.fromEntries(
  LANGUAGES.map(language => [language, { translation: Object.assign({}, ...AREAS.map(area => area[language])) }])
);
