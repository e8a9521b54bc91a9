import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** A deep link with an unknown path opens the Library. */
export function NotFoundScreen(): ReactElement {
  return <Redirect href="/" />;
}
