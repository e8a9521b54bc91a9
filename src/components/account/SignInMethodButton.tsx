import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { SignInMethod } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';

import { GoogleLogo } from './GoogleLogo';

const APPEARANCES: Record<SignInMethod, Partial<ButtonProps>> = {
  apple: { variant: 'inverse', icon: 'logo-apple' },
  google: { variant: 'secondary', logo: <GoogleLogo size={18} /> },
  guest: { variant: 'text' },
};

interface SignInMethodButtonProps {
  method: SignInMethod;
  isLoading: boolean;
  onPress(): void;
}

export function SignInMethodButton({ method, isLoading, onPress }: SignInMethodButtonProps): ReactElement {
  const { t } = useTranslation('account');
  const { identityProviders } = useServices().adapters;
  const ProviderButton = method === 'guest' ? undefined : identityProviders[method]?.SignInButton;
  // A provider's own button cannot show progress.
  if (ProviderButton && !isLoading) return <ProviderButton onPress={onPress} />;
  return <Button {...APPEARANCES[method]} label={t(`signIn.${method}`)} isLoading={isLoading} onPress={onPress} />;
}
