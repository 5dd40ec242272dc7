import { createSlice } from '@reduxjs/toolkit';
import { selectCurrentPosition } from 'redux-modules/location';

/** Both angles are in degrees clockwise from true north, or null while unknown. */
export const headingSlice = createSlice({
  name: 'heading',
  initialState: { compassDeg: null, courseDeg: null },
  reducers: {
    compassTurned: (state, { payload: compassDeg }) => ({ ...state, compassDeg }),
    headingCleared: () => ({ compassDeg: null, courseDeg: null }),
    courseEstimated(state, { payload: courseDeg }) {
      state.courseDeg = courseDeg;
    }
  }
});

export const { compassTurned, headingCleared, courseEstimated } = headingSlice.actions;

export const selectHasCompassHeading = state => state.heading.compassDeg !== null;

/** Returns the direction that the user faces, or null when no arrow can be trusted. */
export const selectHeadingDeg = state =>
  selectCurrentPosition(state) && (state.heading.compassDeg ?? state.heading.courseDeg);
