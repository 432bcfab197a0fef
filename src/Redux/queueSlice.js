import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { items: [] };

const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {},
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    /** The signed-in account's submissions that the server has not acknowledged. */
    selectUnsentItems: state => state.items,
  },
});

export const queueReducer = queueSlice.reducer;
export const { selectUnsentItems } = queueSlice.selectors;
