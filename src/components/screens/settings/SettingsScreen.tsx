import type { ReactElement } from 'react';
import { useBusiness } from '../../../state/hooks/useBusiness';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { BackupCard } from '../backup/BackupCard';
import { AboutCard } from './AboutCard';
import { BusinessSettings } from './BusinessSettings';
import { LogoCard } from './LogoCard';

export function SettingsScreen(): ReactElement {
  return (
    <QueryView query={useBusiness()}>
      {(business) => (
        <Screen>
          <BusinessSettings business={business} />
          <LogoCard logoPath={business.logoPath} />
          <BackupCard />
          <AboutCard />
        </Screen>
      )}
    </QueryView>
  );
}
