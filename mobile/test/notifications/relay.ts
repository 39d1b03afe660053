// Takes what the real server posts to its webhook to the phone, in the payloads of docs/webhooks.md.
import { act, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { notificationCentre, receivePush } from '../support/fakes/notifications';
import { server } from '../support/server';

interface Post {
  id: string;
  type: string;
  activityId: string;
  title: string;
  body: string;
  devices: { token: string; silent: boolean }[];
}

function payloadOf({ id, type, activityId, title, body }: Post, silent: boolean) {
  const key = type === 'message' ? activityId : id;
  if (Platform.OS === 'android') {
    const shown = { title, message: body, tag: key, channelId: 'news' };
    return { data: { id, type, activityId, ...(!silent && shown) } };
  }
  const shown = { alert: { title, body }, sound: 'default' };
  return {
    collapseId: silent ? undefined : key,
    aps: { 'content-available': 1, ...(!silent && shown) },
    body: { id, type, activityId },
  };
}

/** Resolves to the activity's posts, once there are that many. */
export const postsAbout = (activityId: string, count: number) =>
  waitFor(async () => {
    const { data } = await axios.get<Post[]>(server.pushRelayUrl);
    const posts = data.filter((post) => post.activityId === activityId);
    expect(posts).toHaveLength(count);
    return posts;
  });

export const deliver = (post: Post) =>
  act(async () => {
    const device = post.devices.find(({ token }) => token === notificationCentre.pushToken);
    if (device) await receivePush(payloadOf(post, device.silent));
  });
