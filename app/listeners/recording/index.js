import { registerCommandListeners } from './commands';
import { registerKeepAwakeListener } from './keep-awake';
import { registerNoticeListeners } from './notices';

export function registerRecordingListeners(startListening) {
  registerCommandListeners(startListening);
  registerNoticeListeners(startListening);
  registerKeepAwakeListener(startListening);
}
