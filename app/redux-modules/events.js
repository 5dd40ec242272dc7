import { createAction } from '@reduxjs/toolkit';

// Actions that several areas react to. They live apart from the slices so that no two slices import each other.

/** The store exists; each area loads its state from the database. Dispatched once. */
export const appStarted = createAction('events/appStarted');

/** The tabs are on screen. Dispatched again whenever Android recreates the activity. */
export const tabsShown = createAction('events/tabsShown');

export const appBackgrounded = createAction('events/appBackgrounded');

export const appForegrounded = createAction('events/appForegrounded');

/** Payload: `{ lat, lon, accuracyM, timestamp, courseDeg }` of any accuracy; `courseDeg` may be null. */
export const fixReceived = createAction('events/fixReceived');

/** A find, ordinary or secret, was saved or deleted. Which tracks and waypoints are hidden may have changed too. */
export const findsChanged = createAction('events/findsChanged');

export const waypointsChanged = createAction('events/waypointsChanged');

/** Every reducer that holds anything derived from a secret find drops it on this action. */
export const secretsLocked = createAction('events/secretsLocked');

/** Secret finds, and the tracks and waypoints hidden with them, may be shown. */
export const secretsUnlocked = createAction('events/secretsUnlocked');
