import type { AlertDefinition } from './alert-definition';

export const LEARNING_ALERT_KINDS = {
  course_assigned: {
    category: 'learning',
    feature: 'learning',
    en: 'New course assigned',
    ko: '새 과정이 배정되었어요',
    ja: '新しいコースが割り当てられました',
    'zh-Hans': '有新指派的课程',
    'zh-Hant': '有新指派的課程',
  },
  material_assigned: {
    category: 'learning',
    feature: 'learning',
    en: 'New material assigned',
    ko: '새 학습 자료가 배정되었어요',
    ja: '新しい教材が割り当てられました',
    'zh-Hans': '有新指派的学习资料',
    'zh-Hant': '有新指派的教材',
  },
  due_date_changed: {
    category: 'learning',
    feature: 'learning',
    en: 'Due date changed',
    ko: '학습 기한이 바뀌었어요',
    ja: '学習の期限が変更されました',
    'zh-Hans': '学习截止日期已更改',
    'zh-Hant': '學習期限已變更',
  },
} satisfies Record<string, AlertDefinition>;
