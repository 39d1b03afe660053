// What other features add to the detail screen. Its route hands them in.
import type { Activity, ActivityDetail } from '@nearby/core';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface DetailParts {
  ShareButton: ComponentType<{ activity: Activity }>;
  ReportButton: ComponentType<{ activity: Activity }>;
  ReviewCallout: ComponentType<{ activity: Activity }>;
  ThreadCard: ComponentType<{ activity: Activity }>;
  SendPlanButton: ComponentType<{ activity: Activity }>;
  AddToCalendarButton: ComponentType<{ activity: Activity; style?: StyleProp<ViewStyle> }>;
  SpreadTheWord: ComponentType<{ activity: Activity }>;
  HostTools: ComponentType<{ activity: ActivityDetail }>;
}
