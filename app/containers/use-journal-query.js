import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectJournalRevision } from 'redux-modules/journal';

/** Returns the result of the synchronous thunk `createThunk(argument)`, read again after each write, lock and unlock. */
export function useJournalQuery(createThunk, argument) {
  const dispatch = useDispatch();
  const revision = useSelector(selectJournalRevision);
  return useMemo(
    () => ({ revision, result: dispatch(createThunk(argument)) }),
    [argument, createThunk, dispatch, revision]
  ).result;
}
