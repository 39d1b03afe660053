// Leads to the Android page that lets reminders ring on time.
import { Notice, type NoticeProps } from '@/components/Notice';
import { Row } from '@/components/Row';
import { mustAllowExactAlarms, openExactAlarmSettings } from '@/device/exactAlarms';
import { toast } from '@/device/toast';
import { useLocalSettings } from '@/store/localSettings';
import { createSavedStore } from '@/store/savedStore';

const usePage = createSavedStore('nearby.exactAlarms', () => ({ visited: false }));

function openPage() {
  usePage.setState({ visited: true });
  openExactAlarmSettings().catch(() =>
    toast.info('Search your phone’s settings for “Alarms & reminders”, and allow Nearby.'),
  );
}

const useApplies = () =>
  useLocalSettings(({ notify }) => notify.reminders) && mustAllowExactAlarms();

/** The app cannot read what was chosen there, so one visit ends the notice, and the row stays. */
export function OnTimeNotice({ style }: Pick<NoticeProps, 'style'>) {
  const { visited } = usePage();
  if (!useApplies() || visited) return null;
  return (
    <Notice
      icon="alarm"
      message="Reminders can be an hour late, unless you allow Nearby to set alarms."
      action={{ label: 'Allow alarms', onPress: openPage }}
      style={style}
    />
  );
}

export function OnTimeRow() {
  if (!useApplies()) return null;
  return (
    <Row
      icon="time"
      title="Reminders on time"
      subtitle="Allow Nearby under Alarms & reminders"
      onPress={openPage}
    />
  );
}
