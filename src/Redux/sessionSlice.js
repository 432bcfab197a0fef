import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isRestoring: true,
    userId: null,
    token: null,
    endReason: null,
    hasWaitingItems: false,
  },
  reducers: {
    sessionStarted: (state, { payload: { userId, token } }) => ({
      isRestoring: false,
      userId,
      token,
      endReason: null,
      hasWaitingItems: false,
    }),
    tokenReceived: (state, { payload: token }) => ({ ...state, token }),
    sessionEnded: (
      state,
      { payload: { endReason, hasWaitingItems = false } },
    ) => ({
      isRestoring: false,
      userId: null,
      token: null,
      endReason,
      hasWaitingItems,
    }),
  },
  selectors: {
    selectIsRestoring: state => state.isRestoring,
    selectUserId: state => state.userId,
    /** Null while signed out, and after an offline sign-in until the server accepts it. */
    selectToken: state => state.token,
    selectEndReason: state => state.endReason,
    /** Whether the session that ended left unsent items on the phone. */
    selectHasWaitingItems: state => state.hasWaitingItems,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, tokenReceived, sessionEnded } =
  sessionSlice.actions;
export const {
  selectIsRestoring,
  selectUserId,
  selectToken,
  selectEndReason,
  selectHasWaitingItems,
} = sessionSlice.selectors;
