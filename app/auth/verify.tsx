import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VerifyLinkScreen } from '@/components/account/VerifyLinkScreen';

export default function VerifyLinkRoute(): ReactElement {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  return <VerifyLinkScreen key={token} token={token} />;
}
