import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Icon } from '@/components/shared/icon';
import { Touchable } from '@/components/shared/touchable';
import { useSettings } from '@/contexts/settings';
import { formatAltitudeNote } from '@/domain/units/air-properties';

import { AltitudeSheet } from './altitude-sheet';

interface AltitudeButtonProps {
  altitudeFt: number;
  onChange: (altitudeFt: number) => void;
}

/** The header's altitude and pressure note. Its touch target extends up over the title. */
export const AltitudeButton = memo(function AltitudeButton({
  altitudeFt,
  onChange,
}: AltitudeButtonProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const note = formatAltitudeNote(altitudeFt, useSettings().unitSystem);
  return (
    <>
      <Touchable
        aria-label={`${note}, change altitude`}
        onPress={() => setIsEditing(true)}
        className="-mt-7 flex-row items-center gap-1 pt-7"
      >
        <AppText variant="detail" color="onHeaderMuted" className="shrink">
          {note}
        </AppText>
        <Icon glyph={ChevronDown} color="onHeaderMuted" size={14} />
      </Touchable>
      {isEditing && (
        <AltitudeSheet
          title="Altitude for this calculation"
          message="Higher up, the same readings mean more water in the air. This does not change Settings or any job."
          saveLabel="Use altitude"
          altitudeFt={altitudeFt}
          onSave={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
});
