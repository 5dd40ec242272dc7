import { writeTabIcons } from './tab-icons';

writeTabIcons();
