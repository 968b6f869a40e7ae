import { useObservable } from '../Helpers/useObservable';
import { useRuntime } from './RuntimeProvider';

/** True while the server cannot be reached. Screens then block edits, and nothing else. */
export const useReadOnly = (): boolean => !useObservable(useRuntime().api.reachable);
