import { defineErrors } from '../../http/api-error';

export const documentErrors = defineErrors({
  too_many_documents: {
    status: 409,
    en: 'You can keep at most {maximum} documents. Delete one first.',
    ko: '서류는 최대 {maximum}개까지 보관할 수 있어요. 먼저 하나를 삭제해 주세요.',
    ja: '書類は{maximum}件まで保存できます。先に1件削除してください。',
    'zh-Hans': '最多可保存 {maximum} 份文件，请先删除一份。',
    'zh-Hant': '最多可儲存 {maximum} 份文件，請先刪除一份。',
  },
});
