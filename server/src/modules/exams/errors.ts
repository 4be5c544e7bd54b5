import { defineErrors } from '../../http/api-error';

export const examErrors = defineErrors({
  exam_locked: {
    status: 409,
    en: 'Finish every lesson to unlock the exam',
    ko: '모든 레슨을 마치면 시험을 볼 수 있어요',
    ja: 'すべてのレッスンを終えると受験できます',
    'zh-Hans': '完成所有课时后才能参加考试',
    'zh-Hant': '完成所有單元後才能參加測驗',
  },
  attempt_closed: {
    status: 409,
    en: 'This attempt has ended',
    ko: '이미 끝난 시험이에요',
    ja: 'この試験は終了しています',
    'zh-Hans': '本次考试已结束',
    'zh-Hant': '本次測驗已結束',
  },
  attempt_open: {
    status: 409,
    en: 'Submit the exam first',
    ko: '답안을 먼저 제출해 주세요',
    ja: '先に解答を提出してください',
    'zh-Hans': '请先交卷',
    'zh-Hant': '請先交卷',
  },
  attempt_limit: {
    status: 429,
    en: 'You can start an exam {limit} times in 24 hours. Try again later',
    ko: '같은 시험은 24시간 동안 {limit}번까지 볼 수 있어요. 나중에 다시 시도해 주세요',
    ja: '同じ試験は24時間に{limit}回まで受験できます。時間をおいてお試しください',
    'zh-Hans': '同一考试 24 小时内最多可参加 {limit} 次，请稍后再试',
    'zh-Hant': '同一測驗 24 小時內最多可參加 {limit} 次，請稍後再試',
  },
  answers_hidden: {
    status: 409,
    en: 'You can review these questions once you pass the exam',
    ko: '시험에 합격하면 이 문제들을 복습할 수 있어요',
    ja: '試験に合格すると、これらの問題を復習できます',
    'zh-Hans': '通过考试后才能复习这些题目',
    'zh-Hant': '通過測驗後才能複習這些題目',
  },
  invalid_answers: {
    status: 400,
    en: 'Send at most {questionCount} answers, each an option of its question',
    ko: '답안은 최대 {questionCount}개이며 보기 중에서 골라야 해요',
    ja: '解答は{questionCount}件までで、選択肢から選ぶ必要があります',
    'zh-Hans': '最多提交 {questionCount} 个答案，且须为题目的选项',
    'zh-Hant': '最多可送出 {questionCount} 個答案，且須為題目的選項',
  },
});
