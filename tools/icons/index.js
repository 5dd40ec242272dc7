import { writeAndroidIcons, writeIosIcons } from './app-icons';
import { writeMapImages } from './map-images';
import { writeTabIcons } from './tab-icons';

writeTabIcons();
writeMapImages();
writeAndroidIcons();
writeIosIcons();
