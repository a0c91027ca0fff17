import type { ReactNode } from 'react';

import { AboutCards } from '@/components/settings/about-cards';
import { PreferenceCards } from '@/components/settings/preference-cards';
import { Columns } from '@/components/shared/columns';
import { Screen } from '@/components/shared/screen';
import { ScrollBody } from '@/components/shared/scroll-body';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <Columns left={<PreferenceCards />} right={<AboutCards />} />
      </ScrollBody>
    </Screen>
  );
}
