// The server's pages that people agree to when they sign in.
import { config } from '@/config';

export const RULES = { title: 'Community rules', url: `${config.serverUrl}/rules` };
export const PRIVACY = { title: 'Privacy policy', url: `${config.serverUrl}/privacy` };
