import { registerFindListListeners } from './find-list';
import { registerFindMarkerListeners } from './find-markers';

export function registerFindListeners(startListening) {
  registerFindListListeners(startListening);
  registerFindMarkerListeners(startListening);
}
