// The title of the activity whose link opened the app, for someone who has yet to sign in.
import { frozenRefusal, idParamsSchema } from '@nearby/core';
import { getStateFromPath } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { previewQuery } from '@/data/activities';
import { useReader } from '@/device/clock';
import { openedLink } from '@/device/links';
import { linking } from '../navigators/linking';

function watchLinks(onLink: () => void) {
  const subscription = Linking.addEventListener('url', onLink);
  return () => subscription.remove();
}

function activityIdIn(link: string) {
  const path = link.replace(/^(https?:\/\/[^/]+|\w+:\/)/, '');
  const screen = getStateFromPath(path, linking.config)?.routes.at(-1);
  return screen?.name === 'Activity' ? idParamsSchema.safeParse(screen.params).data?.id : undefined;
}

export function useInvitedTo() {
  const link = useSyncExternalStore(watchLinks, openedLink);
  const { data: activity } = useQuery(previewQuery(link ? activityIdIn(link) : undefined));
  const isOpen = useReader(({ now }) => activity && !frozenRefusal(activity, now));
  return isOpen ? activity?.title : undefined;
}
