import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestoring: true,
    userId: null,
    token: null,
    endReason: null,
  },
  reducers: {
    sessionStarted: (state, { payload: { userId, token } }) => ({
      isRestoring: false,
      userId,
      token,
      endReason: null,
    }),
    sessionEnded: (state, { payload: { endReason } }) => ({
      isRestoring: false,
      userId: null,
      token: null,
      endReason,
    }),
  },
  selectors: {
    selectIsRestoring: state => state.isRestoring,
    selectUserId: state => state.userId,
    /** Null while signed out, and after an offline sign-in until the server accepts it. */
    selectToken: state => state.token,
    selectEndReason: state => state.endReason,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectIsRestoring, selectUserId, selectToken, selectEndReason } =
  sessionSlice.selectors;
