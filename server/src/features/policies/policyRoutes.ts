// The three pages that the app stores ask for. An operator's own address can replace the first two.
import type { Routes } from '../../model/context';
import { PAGE_ROUTE, sendPage } from '../../platform/http/htmlPage';
import { DELETION_PAGE } from './deletionPage';
import { PRIVACY_PAGE } from './privacyPage';
import { RULES_PAGE } from './rulesPage';

export const policyRoutes: Routes = (app, { settings }) => {
  const { contactEmail, rulesUrl, privacyUrl, pushWebhookUrl } = settings;
  const values = { contactEmail, sendsPushes: Boolean(pushWebhookUrl) };
  const policies = [
    { path: '/rules', page: RULES_PAGE, ownUrl: rulesUrl },
    { path: '/privacy', page: PRIVACY_PAGE, ownUrl: privacyUrl },
    { path: '/delete-account', page: DELETION_PAGE },
  ];
  for (const { path, page, ownUrl } of policies) {
    for (const written of [path, `${path}/`]) {
      app.get(written, PAGE_ROUTE, (_request, reply) =>
        ownUrl ? reply.redirect(new URL(ownUrl).href) : sendPage(reply, page, values),
      );
    }
  }
};
