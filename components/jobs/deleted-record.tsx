import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { MessagePanel } from '@/components/shared/message-panel';
import { Screen } from '@/components/shared/screen';

/** Replaces a screen whose record has been deleted. */
export function DeletedRecord({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <MessagePanel icon={Trash} title={`${title} deleted`} message="Go back to continue." />
    </Screen>
  );
}
