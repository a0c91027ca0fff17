import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import type { Option } from './choice-group';
import { Icon } from './icon';
import { SelectableRow } from './selectable-row';
import { SheetModal } from './sheet-modal';
import { SheetPanel } from './sheet-panel';
import { Touchable } from './touchable';

interface DropdownProps<Value> {
  /** The button's accessible name, starting with its visible text. */
  label: string;
  sheetTitle: string;
  sheetMessage?: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The button's visible content. */
  children: ReactNode;
}

/** A compact button that opens its options in a sheet. */
export function Dropdown<Value extends string | null>({
  label,
  sheetTitle,
  sheetMessage,
  options,
  value,
  onChange,
  children,
}: DropdownProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        className="min-w-12 shrink flex-row items-center gap-1"
      >
        {children}
        <Icon glyph={ChevronDown} color="action" size={16} />
      </Touchable>
      {isOpen && (
        <SheetModal onClose={closeSheet}>
          <SheetPanel
            title={sheetTitle}
            actions={<Button label="Cancel" variant="secondary" onPress={closeSheet} className="grow" />}
          >
            {sheetMessage && <AppText color="muted">{sheetMessage}</AppText>}
            <View role="radiogroup" aria-label={sheetTitle}>
              {options.map((option) => (
                <SelectableRow
                  key={option.value ?? ''}
                  role="radio"
                  label={option.label}
                  isChecked={option.value === value}
                  onPress={() => {
                    onChange(option.value);
                    closeSheet();
                  }}
                />
              ))}
            </View>
          </SheetPanel>
        </SheetModal>
      )}
    </>
  );
}
