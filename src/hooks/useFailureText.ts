import { useTranslation } from 'react-i18next';

import { en } from '@/i18n/locales/en';
import type { Failure } from '@/types/errors';

export interface FailureText {
  title: string;
  message: string;
}

type DescribedCode = keyof typeof en.errors.codes;

function isDescribedCode(code: string): code is DescribedCode {
  return code in en.errors.codes;
}

/** Returns a function that gives the user's words for a failure. A code without its own text reads as `unexpected`. */
export function useFailureText(): (failure: Failure) => FailureText {
  const { t } = useTranslation('errors');
  return ({ code, reason }) => {
    if (reason && reason in en.errors.links) {
      return { title: t(`links.${reason}.title`), message: t(`links.${reason}.message`) };
    }
    const describedCode = isDescribedCode(code) ? code : 'unexpected';
    return { title: t(`codes.${describedCode}.title`), message: t(`codes.${describedCode}.message`) };
  };
}
