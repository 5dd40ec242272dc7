import { reportError } from 'redux-modules/messages';
import { deleteGuidanceRecord, readGuidanceRecord, writeGuidanceRecord } from 'storage/guidance';

/** Older guidance was abandoned short of its target, and on the next trip its arrow would lead to the wrong forest. */
const MAX_AGE_MS = 24 * 3600000;

/** Holds the `GuidanceRecord` that is under way, or null, and stores it for the next process. */
export function createRecordStore({ dispatch, extra: { database, platform } }) {
  let record = null;
  let hasReportedWriteError = false;

  /** A failed write costs only the restart, so guidance continues and the user is told once. */
  function runWrite(write) {
    try {
      write();
    } catch (error) {
      if (!hasReportedWriteError) {
        hasReportedWriteError = true;
        dispatch(reportError(error));
      }
    }
  }

  function setRecord(nextRecord) {
    if (nextRecord !== record) {
      record = nextRecord;
      runWrite(() =>
        record && !record.isUnsorted ? writeGuidanceRecord(database, record) : deleteGuidanceRecord(database)
      );
    }
  }

  return {
    runWrite,
    setRecord,
    getRecord: () => record,
    updateRecord: fields => setRecord({ ...record, ...fields }),
    isExpired: () => platform.clock.getWallTimeMs() - record.startedAt > MAX_AGE_MS,
    loadRecord() {
      record = readGuidanceRecord(database);
    },
    startRecord(request) {
      hasReportedWriteError = false;
      setRecord({ ...request, startedAt: platform.clock.getWallTimeMs(), lastSeq: null, isShortest: false });
    }
  };
}
