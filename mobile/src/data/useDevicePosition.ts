// Where the device is. It is read again on returning to the app, and never saved.
import { haversineKm, MINUTE_MS, type Point } from '@nearby/core';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/queryClient';
import { askForLocation, findPosition, locationPermission } from '@/device/location';
import type { LocationProblem } from '@/device/locationAnswers';

interface Whereabouts {
  position?: Point;
  problem?: LocationProblem | 'unasked';
}

const POSITION_KEY = ['devicePosition'];

/** A phone that lies still reports a slightly different position each time. */
const JITTER_KM = 0.15;

async function locate(): Promise<Whereabouts> {
  if ((await locationPermission()) === 'undetermined') return { problem: 'unasked' };
  const answer = await findPosition();
  if ('problem' in answer) return answer;
  const known = queryClient.getQueryData<Whereabouts>(POSITION_KEY)?.position;
  const stayed = known && haversineKm(known, answer.position) < JITTER_KM;
  return { position: stayed ? known : answer.position };
}

/** Neither a position nor a problem means that the first reading is still to come. */
export function useDevicePosition() {
  const { data, isFetching, refetch } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => locate().catch((): Whereabouts => ({ problem: 'unavailable' })),
    // Someone who mends a problem in Settings is back within seconds.
    staleTime: ({ state }) => (state.data?.position ? MINUTE_MS : 0),
    networkMode: 'always',
  });
  return {
    position: data?.position,
    problem: data?.problem,
    locating: isFetching,
    locateAgain: () => void refetch(),
    /** Shows the system's question, if it has not been answered, and reads the position. */
    async ask() {
      await askForLocation().catch(() => undefined);
      return (await refetch()).data?.position;
    },
  };
}
