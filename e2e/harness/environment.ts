import { getServerUrls } from '../../dev/ports';

/** The address of a running `npm run dev`. When it is unset, Playwright starts servePreview.ts. */
export const EXTERNAL_APP_URL = process.env.E2E_APP_URL;
export const APP_URL = new URL(EXTERNAL_APP_URL ?? `http://127.0.0.1:${process.env.E2E_PORT ?? 8181}`).origin;
export const SERVER_URLS = getServerUrls(APP_URL);
