import { onlineManager } from '@tanstack/react-query';
import { read } from '@/api/client';

test('only an answer to a request sent after the network went brings the app back online', async () => {
  const underWay = read('GET /health');
  onlineManager.setOnline(false);
  await underWay;
  expect(onlineManager.isOnline()).toBe(false);

  await read('GET /health');
  expect(onlineManager.isOnline()).toBe(true);
});
