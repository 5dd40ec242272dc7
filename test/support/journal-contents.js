import { readFind } from 'storage/finds/find-repository';
import { readWaypoint } from 'storage/waypoints';

/** Resolves to the text in each attachment file of a find, draft or waypoint. */
export function readAttachmentTexts({ journal }, { id, attachments }) {
  return Promise.all(
    attachments.map(async attachment => Buffer.from(await journal.readAttachment(id, attachment)).toString())
  );
}

/** Resolves to one sorted line for each visible find, track and waypoint. */
export async function describeJournal(app) {
  const { database, journal } = app;
  const describeRows = async (table, describeRow) =>
    (await Promise.all(database.execute(`SELECT * FROM visible_${table}`).map(describeRow))).sort();
  const describeRecord = async (title, record) => [title, ...(await readAttachmentTexts(app, record))].join(', ');
  return {
    finds: await describeRows('finds', ({ id, notes }) => describeRecord(notes, readFind(database, id))),
    tracks: await describeRows(
      'tracks',
      async ({ id, name }) => `${name}: ${(await journal.readTrackPoints(id)).length} points`
    ),
    waypoints: await describeRows('waypoints', ({ id, kind }) => describeRecord(kind, readWaypoint(database, id)))
  };
}
