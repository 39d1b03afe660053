// The activity whose messages the person is looking at, and so needs no notification of.
import { create } from 'zustand';

export const useThreadInSight = create<{ activityId?: string }>(() => ({}));
