import { createAction } from '@reduxjs/toolkit';

// Actions that several areas react to. They live apart from the slices so that no two slices import each other.

/** The store exists; each area loads its state from the database. Dispatched once. */
export const appStarted = createAction('events/appStarted');

/** The tabs are on screen. Dispatched again whenever Android recreates the activity. */
export const tabsShown = createAction('events/tabsShown');

export const appBackgrounded = createAction('events/appBackgrounded');

export const appForegrounded = createAction('events/appForegrounded');

/** The visible finds, finished tracks or waypoints have changed, by a write, a lock or an unlock. Query them again. */
export const journalChanged = createAction('events/journalChanged');

/** Secret records have left the journal's views. `secretViewCleared` and `journalChanged` follow at once. */
export const secretsLocked = createAction('events/secretsLocked');

/** Secret records are in the journal's views. `journalChanged` follows at once. */
export const secretsUnlocked = createAction('events/secretsUnlocked');

/**
 * Every reducer drops what may be secret or may lie at a secret position: query results, the camera, an open card. It
 * follows each lock, and also happens while locked when a secret draft or position is hidden.
 */
export const secretViewCleared = createAction('events/secretViewCleared');
