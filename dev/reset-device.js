import { clear } from 'idb-keyval';
import { diskStore } from './stand-ins/files';

const RESET_KEY = 'is-reset-requested';

/** Reloads the page; the data is erased before the app starts, when nothing can write to it. */
export function requestReset() {
  localStorage.setItem(RESET_KEY, 'true');
  window.location.reload();
}

export async function applyRequestedReset() {
  if (localStorage.getItem(RESET_KEY)) {
    await clear(diskStore);
    localStorage.clear();
  }
}
