// The controller of a new activity: the saved draft, the hosting limit and Publish.
import { LIMITS, statusAt, type ActivityDetail, type ActivityFields } from '@nearby/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { confirm, toast } from '@/components';
import { haptics } from '@/device/haptics';
import type { StackNavigation } from '@/navigation/screens';
import { useMe } from '@/store/session';
import { clearDraft, isBegun, publishKey, useDraftStore } from './draftStore';
import { publishActivity, publishedUnder } from './hostingApi';
import { useHostingForm, type DraftUpdate } from './useHostingForm';
import { storePublished, useOwnUpcoming } from './ownActivities';
import type { Progress } from './stepOrder';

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

  function openPublished(activity: ActivityDetail) {
    setFinished(useDraftStore.getState());
    clearDraft();
    storePublished(activity);
    if (navigation.isFocused()) navigation.replace('Activity', { id: activity.id });
  }

  const publish = useMutation({
    mutationFn: ({ fields, key }: { fields: ActivityFields; key: string }) =>
      publishActivity(fields, key),
    meta: { inlineErrors: true },
    onError: form.showRefusal,
    onSuccess(activity, { key }) {
      haptics.success();
      toast.success('Published. People nearby can join now.');
      // The host may have left meanwhile, and begun another draft.
      if (useDraftStore.getState().publishKey === key) openPublished(activity);
      else storePublished(activity);
    },
  });

  // A draft that was sent on an earlier visit may have arrived, and must not be used for a second activity.
  const sentEarlier = sentKey !== null && publish.isIdle;
  const earlier = useQuery({
    queryKey: ['hosting', 'published', sentKey],
    queryFn: () => publishedUnder(sentKey ?? ''),
    enabled: sentEarlier,
    gcTime: 0,
  });

  const me = useMe();
  const hosted = useOwnUpcoming().filter(
    (activity) => activity.hostId === me?.id && statusAt(activity, form.reader.now) === 'published',
  ).length;

  async function startOver() {
    const agreed = await confirm({
      title: 'Start over?',
      message: 'Everything in this draft is deleted.',
      confirmLabel: 'Delete draft',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!agreed) return;
    form.photo.remove();
    form.skipTo('category');
    publish.reset();
    clearDraft();
  }

  return {
    form,
    hosted,
    atLimit: hosted >= LIMITS.upcomingHosted && publish.isIdle,
    published: sentEarlier ? earlier.data : undefined,
    resumed: isBegun(draft) && !form.touched,
    submit: {
      label: 'Publish',
      busy: publish.isPending || publish.isSuccess,
      send: (fields: ActivityFields) => publish.mutate({ fields, key: publishKey() }),
    },
    close() {
      if (isBegun(draft)) toast.info('Your draft is kept for next time.');
      navigation.goBack();
    },
    startOver,
    openPublished,
  };
}
