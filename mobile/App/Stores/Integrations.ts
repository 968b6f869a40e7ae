import {
  chooseEvent,
  connectIntegration,
  controlThermostat,
  disconnectIntegration,
  linkThermostat,
  listChosenEvents,
  listIntegrations,
  listThermostats,
  listTriggers,
  sendTestTrigger,
  unlinkThermostat,
  type IntegrationKind,
  type RouteInput,
} from '@sensor-companion/core/api';
import { SECOND } from '@sensor-companion/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { INTEGRATIONS_KEY, keptOffline } from '../Services/Cache';
import { useReadOnly } from './Connection';
import { useRuntime } from './RuntimeProvider';

export function useIntegrations() {
  const { api } = useRuntime();
  return useQuery({
    ...keptOffline,
    queryKey: [INTEGRATIONS_KEY, 'list'],
    queryFn: ({ signal }) => api.call(listIntegrations, {}, { signal }),
  });
}

export const useIntegration = (kind: IntegrationKind) =>
  useIntegrations().data?.integrations.find(integration => integration.kind === kind);

export const useIsConnected = (kind: IntegrationKind) =>
  useIntegration(kind)?.status === 'connected';

/** Nothing tells us of a change at the provider, so it is asked again while a screen shows it. */
function useProviderOptions(kind: IntegrationKind) {
  const [isConnected, isOffline] = [useIsConnected(kind), useReadOnly()];
  return {
    queryKey: [INTEGRATIONS_KEY, kind],
    enabled: isConnected && !isOffline,
    staleTime: 0,
    refetchInterval: 15 * SECOND,
  };
}

export function useThermostats() {
  const { api } = useRuntime();
  return useQuery({
    ...useProviderOptions('thermostat'),
    queryFn: async ({ signal }) => (await api.call(listThermostats, {}, { signal })).thermostats,
  });
}

export function useTriggers() {
  const { api } = useRuntime();
  return useQuery({
    ...useProviderOptions('automation'),
    queryFn: async ({ signal }) => (await api.call(listTriggers, {}, { signal })).triggers,
  });
}

export function useChosenEvents(sensorId: string) {
  const { api } = useRuntime();
  return useQuery({
    ...keptOffline,
    queryKey: [INTEGRATIONS_KEY, 'chosen', sensorId],
    queryFn: async ({ signal }) =>
      (await api.call(listChosenEvents, { params: { sensorId } }, { signal })).events,
  });
}

/** Stays pending until what it changed has been fetched again. */
function useChange<Input = void>(part: string, mutationFn: (input: Input) => Promise<unknown>) {
  const { queryClient } = useRuntime();
  const queryKey = [INTEGRATIONS_KEY, part];
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}

/** The sign-in goes on in the browser, and the live channel brings its outcome. */
export function useConnect(kind: IntegrationKind) {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      Linking.openURL((await api.call(connectIntegration, { params: { kind } })).url),
  });
}

export function useDisconnect(kind: IntegrationKind) {
  const { api } = useRuntime();
  return useChange('list', () => api.call(disconnectIntegration, { params: { kind } }));
}

export function useLinkThermostat() {
  const { api } = useRuntime();
  return useChange('list', (body: RouteInput<typeof linkThermostat>['body']) =>
    api.call(linkThermostat, { body }),
  );
}

export function useUnlinkThermostat() {
  const { api } = useRuntime();
  return useChange('list', () => api.call(unlinkThermostat));
}

export function useControlThermostat() {
  const { api } = useRuntime();
  return useChange('thermostat', (body: RouteInput<typeof controlThermostat>['body']) =>
    api.call(controlThermostat, { body }),
  );
}

export function useChooseEvent(sensorId: string, event: string) {
  const { api } = useRuntime();
  return useChange('chosen', (sent: boolean) =>
    api.call(chooseEvent, { params: { sensorId }, body: { event, sent } }),
  );
}

export function useTestTrigger(sensorId: string) {
  const { api } = useRuntime();
  return useMutation({ mutationFn: () => api.call(sendTestTrigger, { params: { sensorId } }) });
}
