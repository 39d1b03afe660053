export { AboutScreen as AboutRoute } from '@/features/settings/AboutScreen';
