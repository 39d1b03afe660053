// The server serves the build at /console/.
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({ base: '/console/', plugins: [react()], logLevel: 'warn' });
