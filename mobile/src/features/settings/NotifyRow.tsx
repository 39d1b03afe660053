// A row that turns one kind of notification on or off.
import { SwitchRow } from '@/components';
import { useLocalSettings, type LocalSettings } from '@/store/localSettings';
import type { IconName } from '@/theme';

interface Props {
  kind: keyof LocalSettings['notify'];
  icon: IconName;
  title: string;
  subtitle: string;
}

export function NotifyRow({ kind, ...row }: Props) {
  const on = useLocalSettings(({ notify }) => notify[kind]);
  const set = (value: boolean) =>
    void useLocalSettings.setState(({ notify }) => ({ notify: { ...notify, [kind]: value } }));
  return <SwitchRow {...row} value={on} onChange={set} />;
}
