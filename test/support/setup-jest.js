import { disposeTestDevices } from './test-device';

afterEach(disposeTestDevices);
