import { PermissionNotice } from '@/features/notifications/PermissionNotice';
import { SettingsScreen } from '@/features/settings/SettingsScreen';

const PARTS = { PermissionNotice };

export const SettingsRoute = () => <SettingsScreen parts={PARTS} />;
