import { END_BEFORE_START_MESSAGE } from '@sonbit/contract/career-entries';
import { defineErrors } from '../../http/api-error';

export const careerErrors = defineErrors({
  end_before_start: { status: 400, ...END_BEFORE_START_MESSAGE },
  too_many_entries: {
    status: 409,
    en: 'This list holds at most {maximum} entries. Delete one first.',
    ko: '최대 {maximum}개까지 등록할 수 있어요. 먼저 하나를 삭제해 주세요.',
    ja: '登録できるのは{maximum}件までです。先に1件削除してください。',
    'zh-Hans': '最多可添加 {maximum} 项，请先删除一项。',
    'zh-Hant': '最多可新增 {maximum} 項，請先刪除一項。',
  },
});
