export { MyActivitiesTabs as default } from '@/features/myActivities/MyActivitiesTabs';
