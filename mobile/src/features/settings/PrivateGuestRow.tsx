// The switch that keeps the person's name off guest lists, for everyone who has not joined.
import { useQuery } from '@tanstack/react-query';
import { useWrite } from '@/api/useWrite';
import { SwitchRow } from '@/components';
import { editProfile, meQuery } from '@/data/account';
import { useMe } from '@/store/session';

export function PrivateGuestRow() {
  // A block, or another device, may have changed it.
  useQuery({ ...meQuery, staleTime: 0 });
  const saved = useMe()?.privateGuest ?? false;
  const { run, underWay } = useWrite(editProfile);
  return (
    <SwitchRow
      icon="eye-off"
      title="Private guest"
      subtitle="Only people who have joined see that you are going"
      value={underWay[0]?.privateGuest ?? saved}
      onChange={(privateGuest) => run({ privateGuest })}
    />
  );
}
