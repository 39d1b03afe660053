// Starts the console, with the app's palette as CSS variables.
import { paletteCss } from '@nearby/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Console } from './Console';
import { queryClient } from './queryClient';
import './styles/controls.css';
import './styles/layout.css';
import './styles/reports.css';

document.head.appendChild(document.createElement('style')).textContent = paletteCss();

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <QueryClientProvider client={queryClient}>
    <Console />
  </QueryClientProvider>,
);
