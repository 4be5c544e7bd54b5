import { END_BEFORE_START_MESSAGE } from '@sonbit/contract/career-entries';
import { defineErrors } from '../../http/api-error';

export const careerErrors = defineErrors({
  end_before_start: { status: 400, ...END_BEFORE_START_MESSAGE },
  start_in_future: {
    status: 400,
    en: 'The start date cannot be in the future',
    ko: '입사일은 오늘 이후일 수 없어요',
    ja: '入職日に未来の日付は指定できません',
    'zh-Hans': '入职日期不能晚于今天',
    'zh-Hant': '到職日期不可晚於今天',
  },
  duplicate_skill: {
    status: 409,
    en: 'You have already added this skill',
    ko: '이미 등록한 기술이에요',
    ja: 'このスキルは登録済みです',
    'zh-Hans': '您已添加过该技能',
    'zh-Hant': '您已新增過此技能',
  },
  request_superseded: {
    status: 409,
    en: 'The member changed or deleted this qualification after it was listed. List the requests again: {id}',
    ko: '목록을 조회한 뒤 회원이 이 자격증을 수정하거나 삭제했어요. 목록을 다시 조회해 주세요: {id}',
    ja: '一覧の取得後に会員がこの資格を変更または削除しました。一覧を取得し直してください: {id}',
    'zh-Hans': '会员在列表生成后修改或删除了该资格证书，请重新获取列表：{id}',
    'zh-Hant': '會員在清單產生後修改或刪除了此證照，請重新取得清單：{id}',
  },
  too_many_entries: {
    status: 409,
    en: 'This list holds at most {maximum} entries. Delete one first.',
    ko: '최대 {maximum}개까지 등록할 수 있어요. 먼저 하나를 삭제해 주세요.',
    ja: '登録できるのは{maximum}件までです。先に1件削除してください。',
    'zh-Hans': '最多可添加 {maximum} 项，请先删除一项。',
    'zh-Hant': '最多可新增 {maximum} 項，請先刪除一項。',
  },
});
