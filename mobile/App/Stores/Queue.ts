import { useObservable } from '../Helpers/useObservable';
import { useHousehold } from './RuntimeProvider';

/** How many readings the server does not have yet. Re-renders with every reading. */
export const useWaitingReadings = () => useObservable(useHousehold().queue.waiting);

/** From 0 to 1 while a long backlog is being sent, and null otherwise. */
export const useBacklogProgress = () => useObservable(useHousehold().uploader.progress);

export function useQueueTrouble() {
  const { storageFailing, losses } = useHousehold().queue;
  return {
    storageFailing: useObservable(storageFailing),
    losses: useObservable(losses),
    dismissLosses: losses.dismiss,
  };
}
