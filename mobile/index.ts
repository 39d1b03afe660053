// The bundle's entry. The task is defined here, since a launch for it loads no route.
import '@/device/crashReports';
import 'expo-router/entry';
import '@/features/notifications/backgroundTask';
