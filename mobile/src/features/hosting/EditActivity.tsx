// Editing an activity on the same steps, starting from their summary.
import { editRefusal, type ActivityDetail } from '@nearby/core';
import { EmptyState, Header, Notice, QueryState, Screen } from '@/components';
import { useActivity } from '@/data/activities';
import { useReader } from '@/device/clock';
import { useMe } from '@/store/session';
import { HostingSteps } from './HostingSteps';
import { HostingStop } from './HostingStop';
import { ScopeChoice } from './ScopeChoice';
import { useEditActivity } from './useEditActivity';

const TITLE = 'Edit activity';
const CANNOT = { icon: 'lock-closed', title: 'This cannot be edited' } as const;

export function EditActivity({ id }: { id: string }) {
  const query = useActivity(id);
  const { now } = useReader();
  const me = useMe();
  const activity = query.detail;

  if (!activity) {
    return (
      <Screen header={<Header back title={TITLE} />}>
        <QueryState
          query={{ ...query, data: undefined }}
          notFound={<EmptyState {...CANNOT} message="This activity is not available." />}
        >
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  const refusal =
    activity.hostId === me?.id
      ? editRefusal(activity, {}, now)?.message
      : 'Only its host can edit an activity';
  if (refusal) return <HostingStop header={TITLE} {...CANNOT} message={`${refusal}.`} />;
  return <EditSteps activity={activity} />;
}

function EditSteps({ activity }: { activity: ActivityDetail }) {
  const { form, started, dates, close, submit } = useEditActivity(activity);
  return (
    <HostingSteps
      form={form}
      title={TITLE}
      onClose={close}
      submit={submit}
      above={
        <>
          {started && <Notice message="It has started, so only the description can change." />}
          {form.step === 'preview' && <ScopeChoice activity={activity} {...dates} />}
        </>
      }
    />
  );
}
