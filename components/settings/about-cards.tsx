import Constants from 'expo-constants';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { ConfirmSheet } from '@/components/shared/confirm-sheet';
import { DISCLAIMER } from '@/constants/labels';
import { useServices } from '@/contexts/services';
import { deleteAllData } from '@/services/jobs';

export function AboutCards(): ReactNode {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const version = Constants.expoConfig?.version;

  async function handleDelete(): Promise<void> {
    await deleteAllData(services);
    setIsConfirming(false);
    services.screenReader.announceMessage('All data deleted');
  }

  return (
    <>
      <Card title="About" note={version && `Dryline ${version}`}>
        <AppText color="muted">{DISCLAIMER}</AppText>
      </Card>
      <Card title="Your data" className="pb-1">
        <AppText color="muted">
          Jobs and photos are stored only on this device. Dryline has no account, ads or tracking, and never
          uses the network.
        </AppText>
        <Button
          label="Delete all data"
          icon={Trash}
          variant="plainDanger"
          onPress={() => setIsConfirming(true)}
          className="-ml-2 mt-1 self-start"
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every job, reading, photo and setting on this device will be deleted. This can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
