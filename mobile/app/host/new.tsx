export { NewActivity as default } from '@/features/hosting/NewActivity';
