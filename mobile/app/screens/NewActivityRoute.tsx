export { NewActivity as NewActivityRoute } from '@/features/hosting/NewActivity';
