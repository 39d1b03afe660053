// What other features add to the host's screens. Their routes hand them in.
import type { Activity } from '@nearby/core';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface HostingParts {
  ShareLinkButton: ComponentType<{ activity: Activity; style?: StyleProp<ViewStyle> }>;
}
