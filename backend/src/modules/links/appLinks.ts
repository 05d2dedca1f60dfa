// Tells Android and iOS that the phone app may open this host's shared links.
import { notFound } from '../../errors';
import type { Routes } from '../../http';
import { LINK_KINDS } from './previews';

export const appLinkRoutes: Routes = (api, { config: { phoneApp } }) => {
  const { id, iosTeam, androidCertificates } = phoneApp;

  api.get('/.well-known/assetlinks.json', async () => {
    if (!androidCertificates) throw notFound('address');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidCertificates },
      },
    ];
  });

  api.get('/.well-known/apple-app-site-association', async () => {
    if (!iosTeam) throw notFound('address');
    const components = LINK_KINDS.map(kind => ({ '/': `/${kind}/*` }));
    return { applinks: { details: [{ appIDs: [`${iosTeam}.${id}`], components }] } };
  });
};
