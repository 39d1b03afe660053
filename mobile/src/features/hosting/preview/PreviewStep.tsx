// The card as others will see it, and every answer, each leading back to its step.
import {
  changedFields,
  draftOf,
  hasStarted,
  resolveStart,
  restrictionPhrase,
  unmetRestriction,
  type ActivityFields,
  type OwnUser,
} from '@nearby/core';
import { Notice } from '@/components';
import { ActivityCardPreview } from '@/components/activity/ActivityCard';
import { useMe } from '@/store/session';
import { usePublicPlaceName } from '../place/GuestsOnly';
import { PlacePreview } from '../place/PlacePreview';
import { problemOn, STEP_FIELDS, type StepName } from '../stepOrder';
import { OverlapNotice } from '../steps/timeNotices';
import type { StepProps } from '../useHostingForm';
import { EditNotice } from './EditNotice';
import { summarise } from './summaries';
import { SummaryRow } from './SummaryRow';

export function PreviewStep({ form }: StepProps) {
  const { draft, saved, reader, problems } = form;
  const { fields, start } = form.check;
  const me = useMe();
  const placeName = usePublicPlaceName(draft);
  const started = saved !== undefined && hasStarted(saved, reader.now);
  const changed = saved && fields ? changedFields(saved, fields) : [];
  const savedDraft = saved && draftOf(saved);
  const before =
    savedDraft && summarise(savedDraft, resolveStart(savedDraft, reader, saved.startAt), reader);
  const isChanged = (step: StepName) => STEP_FIELDS[step].some((field) => changed.includes(field));

  return (
    <>
      {fields && me && (
        <>
          <ActivityCardPreview
            activity={{
              ...fields,
              placeName,
              status: 'published',
              timezone: start.timezone,
              joinedCount: saved?.joinedCount ?? 1,
              host: { ...me, displayName: me.displayName ?? '' },
            }}
          />
          {saved && (
            <EditNotice saved={saved} changed={changed} after={fields} scope={form.scope} />
          )}
          <OwnLimitsNotice limits={fields} me={me} />
        </>
      )}
      <PlacePreview form={form} />
      {!started && <OverlapNotice form={form} />}
      {summarise(draft, start, reader).map((summary, index) => (
        <SummaryRow
          key={summary.step}
          summary={summary}
          before={isChanged(summary.step) ? before?.[index] : undefined}
          problem={problemOn(summary.step, problems)}
          onPress={
            started && summary.step !== 'about' ? undefined : () => form.jumpTo(summary.step)
          }
        />
      ))}
    </>
  );
}

function OwnLimitsNotice({
  limits,
  me: { ageGroup, gender, languages },
}: {
  limits: ActivityFields;
  me: OwnUser;
}) {
  const unmet = ageGroup && gender && unmetRestriction(limits, { ageGroup, gender, languages });
  if (!unmet) return null;
  return (
    <Notice
      title="You are outside your own limits"
      message={`It is for ${restrictionPhrase(limits, unmet)}. You can still host it, and others will see that you do not meet the limits.`}
    />
  );
}
