// Text on the screen in front: screens further down the stack stay in the page, hidden.
import type { Page } from '@playwright/test';

export const shown = (page: Page, ...text: Parameters<Page['getByText']>) =>
  page.getByText(...text).filter({ visible: true });
