// Turns an alert for a search or a host on, and off again.
import { alertKey, type AlertCriteria } from '@nearby/core';
import { useOnline } from '@/api/connection';
import { useWrite } from '@/api/useWrite';
import { removeAlert, saveAlert, useAlertFor } from '@/data/alerts';
import { haptics } from '@/device/haptics';
import { Button } from './Button';

interface Props {
  criteria: AlertCriteria;
  /** Such as "when something is on". */
  when: string;
  /** Says only "Tell me", where the text beside it says when. */
  brief?: boolean;
}

export function TellMeButton({ criteria, when, brief }: Props) {
  const online = useOnline();
  const alert = useAlertFor(criteria);
  const save = useWrite(saveAlert, { onDone: haptics.success });
  const remove = useWrite(removeAlert);
  const busy = [...save.underWay, ...remove.underWay].some(
    (sent) => alertKey(sent) === alertKey(criteria),
  );
  const look = { compact: true, variant: 'tinted', disabled: !online, busy } as const;

  return alert ? (
    <Button
      {...look}
      icon="checkmark-circle"
      label={brief ? 'Alert on' : 'You will be told'}
      aria-label={`Alert on. You will be told ${when}. Turn off`}
      onPress={() => remove.run(alert)}
    />
  ) : (
    <Button
      {...look}
      icon="notifications-outline"
      label={brief ? 'Tell me' : `Tell me ${when}`}
      aria-label={`Tell me ${when}`}
      onPress={() => save.run(criteria)}
    />
  );
}
