// A build with a Mapbox token. Import it before the app, which reads the token as it loads.
import { config } from '@/config';

config.mapboxToken = 'pk.test';
