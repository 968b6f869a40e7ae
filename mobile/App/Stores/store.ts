import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { signInDraft } from './signInDraft';

/** State that only this phone has. What the server holds lives in react-query alone. */
const reducer = combineSlices(signInDraft);

export const createStore = () => configureStore({ reducer });

type AppStore = ReturnType<typeof createStore>;
export const useAppSelector = useSelector.withTypes<ReturnType<typeof reducer>>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
