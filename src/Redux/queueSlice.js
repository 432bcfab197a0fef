import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = { items: [], progressById: {}, recordIdsByItemId: {} };

// A read-only view of Controllers/Queue/submissionQueue.js, which owns the items.
const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    itemsChanged: (state, { payload: items }) => {
      state.items = items;
    },
    progressChanged: (state, { payload: { id, fraction } }) => {
      state.progressById[id] = fraction;
    },
    itemSent: (state, { payload: { id, recordId } }) => {
      state.recordIdsByItemId[id] = recordId;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    /** The signed-in account's submissions that the server has not acknowledged. */
    selectUnsentItems: state => state.items,
    selectUnsentItem: (state, id) => state.items.find(item => item.id === id),
    selectProgress: (state, id) => state.progressById[id] ?? 0,
    /** The id of the server's record for an item that was sent during this session. */
    selectRecordId: (state, id) => state.recordIdsByItemId[id],
  },
});

export const queueReducer = queueSlice.reducer;
export const { itemsChanged, progressChanged, itemSent } = queueSlice.actions;
export const {
  selectUnsentItems,
  selectUnsentItem,
  selectProgress,
  selectRecordId,
} = queueSlice.selectors;
