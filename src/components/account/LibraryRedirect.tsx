import { useRouter } from 'expo-router';
import { useEffect } from 'react';

/** Opens the Library and leaves no sign-in screen below it for the back button. */
export function LibraryRedirect(): null {
  const router = useRouter();
  useEffect(() => {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  }, [router]);
  return null;
}
