import { hash } from 'node:crypto';

import { LOCALES } from '@semt/domain';
import express, { Router, type RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';

import type { Dependencies } from '../dependencies';
import { SIGN_IN_LINK_PATH } from '../features/sign-in/sign-in-mail';
import { getRequestLocale } from '../http/locale';
import { renderDeletionPage, submitDeletionForm } from './account-deletion-page';
import { createDocumentRenderer } from './document-page';
import { PRIVACY_NOTICE } from './documents/privacy-notice';
import { SUPPORT_GUIDE } from './documents/support-guide';
import { TERMS_OF_USE } from './documents/terms-of-use';
import type { PageContext, WebPage } from './page';
import { renderLayout } from './page-layout';
import { PAGE_STYLES } from './page-styles';
import { renderPlacePage } from './place-page';
import { renderSignInLinkPage } from './sign-in-link-page';

// Replaces Helmet's default policy, whose upgrade-insecure-requests breaks a server reached over plain HTTP.
const setPagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: `'sha256-${hash('sha256', PAGE_STYLES, 'base64')}'`,
    imgSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

export function createWebPageRouter(dependencies: Dependencies): Router {
  function servePage(renderPage: (context: PageContext) => WebPage | Promise<WebPage>): RequestHandler[] {
    const sendPage: RequestHandler = async (request, response) => {
      const locale = LOCALES.find((candidate) => candidate === request.query.lang) ?? getRequestLocale(request);
      const context = { dependencies, request, locale };
      const page = await renderPage(context);
      response.set('Cache-Control', 'no-store');
      response.status(page.status ?? 200).send(renderLayout(context, page).markup);
    };
    return [setPagePolicy, sendPage];
  }

  const router = Router();
  router.get(SIGN_IN_LINK_PATH, servePage(renderSignInLinkPage));
  router.get('/place/:id', servePage(renderPlacePage));
  router.get('/terms', servePage(createDocumentRenderer(TERMS_OF_USE)));
  router.get('/privacy', servePage(createDocumentRenderer(PRIVACY_NOTICE)));
  router.get('/support', servePage(createDocumentRenderer(SUPPORT_GUIDE)));
  router.get('/delete-account', servePage(renderDeletionPage));
  router.post('/delete-account', express.urlencoded({ limit: '4kb' }), servePage(submitDeletionForm));

  for (const [fileName, association] of Object.entries(dependencies.configuration.appAssociations)) {
    router.get(`/.well-known/${fileName}`, (_request, response) => response.json(association));
  }
  return router;
}
