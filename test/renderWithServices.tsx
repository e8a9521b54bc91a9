import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { AppProviders } from '@/components/shell/AppProviders';
import { ThemeProvider } from '@/components/shell/ThemeProvider';
import { createI18n } from '@/i18n';
import type { Services } from '@/services/createServices';

export function renderWithServices(element: ReactElement, services: Services): RenderResult {
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeProvider>
        <AppProviders services={services}>{element}</AppProviders>
      </ThemeProvider>
    </I18nextProvider>,
  );
}
