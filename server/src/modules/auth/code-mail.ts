import { CODE_LIFETIME_MINUTES } from '@sonbit/contract/auth';
import { formatMessage, type Locale, type LocalizedText } from '@sonbit/contract/locale';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { isActiveAccount } from './accounts';
import { type CodePurpose, type CodeScope, issueCode } from './codes';
import { accounts } from './tables';

const SUBJECTS: Record<CodePurpose, LocalizedText> = {
  'verify-email': {
    en: 'Your Sonbit verification code',
    ko: 'Sonbit 이메일 인증 코드',
    ja: 'Sonbitメール認証コード',
    'zh-Hans': 'Sonbit 邮箱验证码',
    'zh-Hant': 'Sonbit 電子郵件驗證碼',
  },
  'change-email': {
    en: 'Confirm your new Sonbit e-mail address',
    ko: 'Sonbit 이메일 변경 인증 코드',
    ja: 'Sonbitメールアドレス変更の認証コード',
    'zh-Hans': 'Sonbit 更换邮箱验证码',
    'zh-Hant': 'Sonbit 變更電子郵件驗證碼',
  },
  'reset-password': {
    en: 'Your Sonbit password reset code',
    ko: 'Sonbit 비밀번호 재설정 코드',
    ja: 'Sonbitパスワード再設定コード',
    'zh-Hans': 'Sonbit 密码重置验证码',
    'zh-Hant': 'Sonbit 密碼重設驗證碼',
  },
};

const BODY: LocalizedText = {
  en: 'Your code is {code}\n\nEnter it in the Sonbit app within {minutes} minutes. If you did not ask for it, you can ignore this e-mail.',
  ko: '인증 코드: {code}\n\n{minutes}분 안에 Sonbit 앱에 입력해 주세요. 요청하신 적이 없다면 이 메일은 무시해 주세요.',
  ja: '認証コード：{code}\n\n{minutes}分以内にSonbitアプリに入力してください。お心当たりがない場合は、このメールを破棄してください。',
  'zh-Hans': '验证码：{code}\n\n请在 {minutes} 分钟内在 Sonbit 应用中输入。如非本人操作，请忽略此邮件。',
  'zh-Hant': '驗證碼：{code}\n\n請在 {minutes} 分鐘內於 Sonbit App 輸入。若非本人操作，請忽略此郵件。',
};

interface CodeMail extends CodeScope {
  email: string;
  locale: Locale;
}

async function hasEmail({ db }: AppContext, accountId: string, email: string): Promise<boolean> {
  return (await db.$count(accounts, and(eq(accounts.id, accountId), isActiveAccount(email)))) > 0;
}

/** Issues a code and mails it. Returns whether the mail server accepted the message. */
export async function sendCodeMail(
  context: AppContext,
  { email, locale, ...scope }: CodeMail,
): Promise<boolean> {
  const code = await issueCode(context, scope);
  // Checked after `issueCode`, because a concurrent address change revokes only the codes that already exist.
  const isRecipientCurrent = email === scope.newEmail || (await hasEmail(context, scope.accountId, email));
  if (!isRecipientCurrent) return false;
  try {
    await context.mailer.sendMail({
      to: email,
      subject: SUBJECTS[scope.purpose][locale],
      text: formatMessage(BODY, locale, { code, minutes: CODE_LIFETIME_MINUTES }),
    });
    return true;
  } catch (error) {
    context.logger.error(
      { err: error, accountId: scope.accountId, purpose: scope.purpose },
      'mail delivery failed',
    );
    return false;
  }
}
