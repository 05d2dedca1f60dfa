// The Redux store. Features add their own slices, and services' state is mirrored in.
import { combineSlices, configureStore, createAction, type Slice, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Observable } from '../services/observable';

const serviceChanged = createAction<{ name: string; value: unknown }>('services/changed');

// Written without Immer, which would freeze every trail and track point that passes through.
const services = (state: Record<string, unknown> = {}, action: UnknownAction) =>
  serviceChanged.match(action) ? { ...state, [action.payload.name]: action.payload.value } : state;

const rootReducer = combineSlices({ services }).withLazyLoadedSlices<Record<string, unknown>>();

export const appStore = configureStore({
  reducer: rootReducer,
  middleware: defaults => defaults({ serializableCheck: false, immutableCheck: false }),
  devTools: false,
});

export type StoreState = ReturnType<typeof rootReducer>;
export const useAppSelector = useSelector.withTypes<StoreState>();
export const useAppDispatch = useDispatch.withTypes<typeof appStore.dispatch>();

/** Keeps a service's state in the store, and returns its selector. */
export function mirror<T>(name: string, source: Observable<T>): (state: StoreState) => T {
  source.subscribe(value => appStore.dispatch(serviceChanged({ name, value })));
  return state => (name in state.services ? (state.services[name] as T) : source.get());
}

/** Adds a slice of screen state, and returns its selector. */
export function addSlice<State>(
  slice: Pick<Slice<State>, 'name' | 'reducer' | 'getInitialState'>,
): (state: StoreState) => State {
  rootReducer.inject({ reducerPath: slice.name, reducer: slice.reducer as never });
  const initial = slice.getInitialState();
  return state => (state[slice.name] as State | undefined) ?? initial;
}
