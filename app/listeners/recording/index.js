import { registerCommandListeners } from './commands';
import { registerNoticeListeners } from './notices';

export function registerRecordingListeners(startListening) {
  registerCommandListeners(startListening);
  registerNoticeListeners(startListening);
}
