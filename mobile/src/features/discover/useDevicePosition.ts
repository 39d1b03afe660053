// Where the device is. It is read again on returning to the app, and never saved.
import { useQuery } from '@tanstack/react-query';
import { askForLocation, findPosition, locationPermission } from '@/device/location';

export function useDevicePosition() {
  const { data, isError, refetch } = useQuery({
    queryKey: ['position'],
    networkMode: 'always',
    queryFn: async () =>
      (await locationPermission()) === 'undetermined'
        ? { problem: 'unasked' as const }
        : findPosition(),
  });
  const failure = isError ? ('unavailable' as const) : undefined;
  return {
    position: data && 'position' in data ? data.position : undefined,
    problem: data && 'problem' in data ? data.problem : failure,
    ask: () => void askForLocation().then(() => refetch()),
  };
}
