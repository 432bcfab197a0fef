import { configureStore } from '@reduxjs/toolkit';
import { queueReducer } from './queueSlice';
import { sessionReducer } from './sessionSlice';

export const createStore = () =>
  configureStore({
    reducer: { session: sessionReducer, queue: queueReducer },
    devTools: false,
  });
