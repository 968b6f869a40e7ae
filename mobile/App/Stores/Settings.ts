import { changeSettings } from '@sensor-companion/core/api';
import type { SettingsChange } from '@sensor-companion/core/model';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { isRefusal } from '../Services/Api';
import { useHousehold, useRuntime } from './RuntimeProvider';

/** Sends changed fields only. While `isPending`, `variables` is the change under way. */
export function useChangeSettings(sensorId: string) {
  const { api, device } = useRuntime();
  const { sensors } = useHousehold();
  // A write whose reply was lost may have been applied, so trying it again must be the same write.
  const unanswered = useRef<{ change: string; writeId: string }>(null);

  return useMutation({
    scope: { id: `settings/${sensorId}` },
    async mutationFn(change: SettingsChange) {
      const text = JSON.stringify(change);
      const isRetry = unanswered.current?.change === text;
      const writeId = (isRetry && unanswered.current?.writeId) || device.newId();
      unanswered.current = null;
      try {
        return await api.call(changeSettings, {
          params: { sensorId },
          body: { ...change, writeId },
        });
      } catch (error) {
        unanswered.current = isRefusal(error) ? null : { change: text, writeId };
        throw error;
      }
    },
    onSuccess: sensor => sensors.put(sensor),
  });
}
