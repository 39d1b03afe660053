// The two files from which iOS and Android learn that the app may open shared links.
import type { Routes } from '../../model/context';
import { notFound } from '../../platform/http/errors';
import { PAGE_ROUTE } from '../../platform/http/htmlPage';

export const appLinkRoutes: Routes = (app, { settings }) => {
  const { iosAppId, androidAppId, androidCerts } = settings;

  app.get('/.well-known/apple-app-site-association', PAGE_ROUTE, () => {
    if (!iosAppId) throw notFound('Links open the iOS app once IOS_APP_ID is set.');
    return { applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/a/*' }] }] } };
  });

  app.get('/.well-known/assetlinks.json', PAGE_ROUTE, () => {
    if (!androidCerts)
      throw notFound('Links open the Android app once ANDROID_CERT_SHA256 is set.');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidAppId,
          sha256_cert_fingerprints: androidCerts,
        },
      },
    ];
  });
};
