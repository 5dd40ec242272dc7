import { createEmptyFind } from 'helpers/find-editor/draft';
import { selectDraft, selectIsDraftLocked } from 'redux-modules/find-editor';
import { addVoiceNote, pickPhotos } from 'redux-modules/find-editor/attachments';
import { editDraft } from 'redux-modules/find-editor/draft';
import { addFind, editFind } from 'redux-modules/find-editor/open-editor';
import { saveDraft } from 'redux-modules/find-editor/save';
import { readAttachment } from 'redux-modules/find-records';
import { readFind } from 'storage/finds/find-repository';
import { waitForState } from './wait-for-state';

const POSITION = { lat: 53.98, lon: 26.5, accuracyM: 8 };

/** Returns a valid ordinary find. */
export function createFind(overrides) {
  const find = createEmptyFind(POSITION, Date.UTC(2026, 8, 12, 6));
  return { ...find, speciesId: 'boletus_edulis', weightGrams: 450, utcOffsetMinutes: 180, ...overrides };
}

export const createPhoto = content => ({ bytes: new Uint8Array(Buffer.from(content)), width: 4, height: 3 });

/** Opens the editor on a new find and returns its identifier. */
export function openNewFind({ store }, position = POSITION) {
  store.dispatch(addFind(position));
  return selectDraft(store.getState()).id;
}

export function openSavedFind({ store }, findId) {
  store.dispatch(editFind(findId));
  return waitForEditor({ store });
}

/** Waits until the editor shows a draft or is locked. */
export function waitForEditor({ store }) {
  return waitForState(store, state => selectDraft(state) || selectIsDraftLocked(state));
}

export function attachPhoto({ store, deviceState }, content) {
  deviceState.set('pickedPhotos', [createPhoto(content)]);
  return store.dispatch(pickPhotos('camera'));
}

/** Saves a find as the editor does. `photo` and `voiceNote` are file contents. Resolves to its id, or null on failure. */
export async function saveNewFind(app, { position, photo, voiceNote, ...fields } = {}) {
  const findId = openNewFind(app, position);
  app.store.dispatch(editDraft({ speciesId: 'boletus_edulis', ...fields }));
  if (photo) {
    await attachPhoto(app, photo);
  }
  if (voiceNote) {
    await app.store.dispatch(addVoiceNote({ bytes: new Uint8Array(Buffer.from(voiceNote)), durationSec: 3 }));
  }
  return (await app.store.dispatch(saveDraft())) ? findId : null;
}

/** Resolves to the stored find with `contents`, the text of each attachment, or to null. */
export async function readStoredFind(app, findId) {
  const find = readFind(app.database, findId);
  const readContent = async attachment =>
    Buffer.from(await app.store.dispatch(readAttachment(findId, attachment))).toString();
  return find && { ...find, contents: await Promise.all(find.attachments.map(readContent)) };
}
