import { APP_VERSION_HEADER, UPDATE_REQUIRED_STATUS } from '@sonbit/contract/app-version';
import type { FastifyInstance } from 'fastify';
import { defineErrors } from './api-error';

const versionErrors = defineErrors({
  update_required: {
    status: UPDATE_REQUIRED_STATUS,
    en: 'Update Sonbit to version {version} or later',
    ko: 'Sonbit을 {version} 버전 이상으로 업데이트해 주세요',
    ja: 'Sonbitをバージョン{version}以降に更新してください',
    'zh-Hans': '请将 Sonbit 更新到 {version} 或更高版本',
    'zh-Hant': '請將 Sonbit 更新至 {version} 或以上版本',
  },
});

// Numeric collation orders 1.9.0 before 1.10.0.
const compareVersions = new Intl.Collator('en', { numeric: true }).compare;

/**
 * Rejects apps older than `minimumVersion`. A request without a version is served: it comes from a script, or
 * from app 1.0.0, which would discard its unsent work on a 426.
 */
export function registerAppVersionCheck(app: FastifyInstance, minimumVersion: string | undefined): void {
  if (!minimumVersion) return;
  app.addHook('onRequest', async (request) => {
    const appVersion = request.headers[APP_VERSION_HEADER.toLowerCase()];
    if (appVersion && compareVersions(String(appVersion), minimumVersion) < 0)
      throw versionErrors.create('update_required', { version: minimumVersion });
  });
}
