import { writeAndroidIcons, writeIosIcons } from './app-icons';
import { writeTabIcons } from './tab-icons';

writeTabIcons();
writeAndroidIcons();
writeIosIcons();
