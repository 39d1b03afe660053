export { DiscoverScreen as DiscoverRoute } from '@/features/discover/DiscoverScreen';
