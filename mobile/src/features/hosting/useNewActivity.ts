// The controller of a new activity: the saved draft, the hosting limit and Publish.
import { LIMITS, statusAt, type ActivityDetail } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormWrite } from '@/api/useWrite';
import { confirm, toast } from '@/components';
import { publishActivity, publishedQuery } from '@/data/hosting';
import { haptics } from '@/device/haptics';
import type { StackNavigation } from '@/navigation/screens';
import { useMe } from '@/store/session';
import { keepUnsaved } from './activityEdits';
import { clearDraft, fateOfDraft, isBegun, publishKey, useDraftStore } from './draftStore';
import { useJustPublished } from './justPublished';
import { useOwnUpcoming } from './ownActivities';
import type { Progress } from './stepOrder';
import { useHostingForm, type DraftUpdate } from './useHostingForm';

const update: DraftUpdate = (change) =>
  void useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...change(draft) } }));

const setProgress = (progress: Progress) => void useDraftStore.setState({ progress });

export function useNewActivity() {
  const stored = useDraftStore();
  // Keeps the last step on the screen while it slides away and the draft is already gone.
  const [finished, setFinished] = useState<typeof stored>();
  const { draft, progress, publishKey: sentKey } = finished ?? stored;
  const form = useHostingForm({ draft, progress, update, setProgress });
  const navigation = useNavigation<StackNavigation>();

  /** What was changed after Publish was tapped becomes an unsaved edit of the activity. */
  function openPublished(activity: ActivityDetail) {
    const last = useDraftStore.getState();
    const isBehind = keepUnsaved(activity, last.draft);
    setFinished(last);
    useJustPublished.setState({ id: activity.id, pastId: last.pastId });
    clearDraft();
    haptics.success();
    if (isBehind) toast.info('Published, apart from what you changed meanwhile.');
    else toast.success('Published. People nearby can join now.');
    if (!navigation.isFocused()) return;
    navigation.replace(isBehind ? 'EditActivity' : 'Activity', { id: activity.id });
  }

  function readDraft() {
    const fields = form.next();
    return fields && { fields, key: publishKey() };
  }

  const publish = useFormWrite(publishActivity, readDraft, {
    onRefused: form.showRefusal,
    onDone: openPublished,
  });
  const busy = publish.busy || finished !== undefined;

  // A draft that was sent without an answer may have arrived, and must not make a second activity.
  const { data: published } = useQuery(publishedQuery(busy ? null : sentKey));

  const me = useMe();
  const hosted = useOwnUpcoming().filter(
    (activity) => activity.hostId === me?.id && statusAt(activity, form.reader.now) === 'published',
  ).length;

  async function startOver() {
    if ((await fateOfDraft()) !== 'unpublished') return;
    const agreed = await confirm({
      title: 'Start over?',
      message: 'Everything in this draft is deleted.',
      confirmLabel: 'Delete draft',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    form.skipTo('category');
    publish.reset();
    clearDraft();
  }

  return {
    form,
    hosted,
    atLimit: hosted >= LIMITS.upcomingHosted && publish.status === 'idle' && !busy,
    published,
    resumed: isBegun(draft) && !form.touched,
    submit: { ...publish, label: 'Publish', busy },
    close() {
      if (isBegun(draft)) toast.info('Your draft is kept for next time.');
      navigation.goBack();
    },
    startOver,
    openPublished,
  };
}
