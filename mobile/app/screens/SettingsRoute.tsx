import { PermissionNotice } from '@/features/notifications/PermissionNotice';
import { OnTimeRow } from '@/features/notifications/reminders/OnTime';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

const PARTS = { OnTimeRow, PermissionNotice };

export const SettingsRoute = () => <SettingsScreen parts={PARTS} />;
