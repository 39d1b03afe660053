import { onlineManager } from '@tanstack/react-query';
import { api } from '@/api/client';

test('only an answer to a request sent after the network went brings the app back online', async () => {
  const underWay = api.get('/health');
  onlineManager.setOnline(false);
  await underWay;
  expect(onlineManager.isOnline()).toBe(false);

  await api.get('/health');
  expect(onlineManager.isOnline()).toBe(true);
});
