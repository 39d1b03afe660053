// Photo URLs are relative to the server.
import { smallPhotoUrl } from '@nearby/core';
import { config } from '@/config';

export const mediaUri = (photoUrl: string, size: 'full' | 'small' = 'full') =>
  config.serverUrl + (size === 'small' ? smallPhotoUrl(photoUrl) : photoUrl);
