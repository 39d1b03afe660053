export { BlockedScreen as BlockedRoute } from '@/features/safety/BlockedScreen';
