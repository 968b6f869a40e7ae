import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import { useObservable } from '../Helpers/useObservable';
import type { Household } from './household';
import type { Runtime } from './runtime';

const RuntimeContext = createContext<Runtime | null>(null);
const HouseholdContext = createContext<Household | null>(null);

/** Shows nothing until storage has been read, and mounts its children anew for each sign-in. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const household = useObservable(runtime.household);
  return household === undefined ? null : (
    <RuntimeContext value={runtime}>
      <ReduxProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <HouseholdContext key={household?.session.deviceId} value={household}>
            {children}
          </HouseholdContext>
        </QueryClientProvider>
      </ReduxProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeProvider above it.');
  }
  return runtime;
}

export const useIsSignedIn = (): boolean => useContext(HouseholdContext) !== null;

export function useHousehold(): Household {
  const household = useContext(HouseholdContext);
  if (!household) {
    throw new Error('useHousehold is for signed-in screens only.');
  }
  return household;
}
