import type { ReactElement } from 'react';
import appConfig from '../../../../app.json';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function AboutCard(): ReactElement {
  return (
    <Card title="About">
      <Text>{`${appConfig.expo.name} ${appConfig.expo.version}`}</Text>
      <Text variant="caption">
        CageTally has no account, collects no data and never uses the internet. Your jobs leave this
        phone only in the quotes and backups that you share, and on an iPhone in your own iCloud
        backup.
      </Text>
    </Card>
  );
}
