import { ProcessKilledError } from '../fakes/fault-injector';
import { disposeTestDevices } from './test-device';

afterEach(disposeTestDevices);

// A killed process logs nothing, but its pending promises keep running in the test's process.
const logError = console.error;
console.error = (...args) => args[0] instanceof ProcessKilledError || logError(...args);
