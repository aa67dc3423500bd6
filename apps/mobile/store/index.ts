import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { serverApi } from './api/server';
import { persistence } from './persistence';
import { rootReducer, type RootState } from './reducer';

export const store = configureStore({
  reducer: rootReducer,
  middleware: (defaults) =>
    // A photo's bytes travel in a mutation's argument.
    defaults({ serializableCheck: false })
      .prepend(persistence.middleware)
      .concat(serverApi.middleware),
});

export type { RootState };
export type AppDispatch = typeof store.dispatch;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
