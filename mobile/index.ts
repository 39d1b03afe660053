// The bundle's entry. The task is defined here, since a launch for it draws no screen.
import '@/device/crashReports';
import { registerRootComponent } from 'expo';
import { AppShell } from './app/shell/AppShell';
import './app/shell/backgroundTask';

registerRootComponent(AppShell);
