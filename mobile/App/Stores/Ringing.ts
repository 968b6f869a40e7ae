import { SECOND } from '@sensor-companion/core/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useHousehold, useRuntime } from './RuntimeProvider';

/** Some tags ring until told to stop, which would empty their battery. */
const LONGEST_RING = 30 * SECOND;

/** A tag's buzzer. It also stops by itself, and when the screen is left. */
export function useRinging(sensorId: string, onFailure: () => void) {
  const { clock } = useRuntime();
  const { collector } = useHousehold();
  const [isRinging, setRinging] = useState(false);
  const start = useMutation({
    mutationFn: () => collector.ring(sensorId, true),
    onSuccess: () => setRinging(true),
    onError: onFailure,
  });

  useEffect(() => {
    if (!isRinging) {
      return undefined;
    }
    const stopTimer = clock.after(LONGEST_RING, () => setRinging(false));
    return () => {
      stopTimer();
      // A tag that is out of reach cannot be told, and nobody here can hear it.
      collector.ring(sensorId, false).catch(() => {});
    };
  }, [clock, collector, isRinging, sensorId]);

  return {
    isRinging,
    isPending: start.isPending,
    toggle: () => (isRinging ? setRinging(false) : start.mutate()),
  };
}
