/** The box, label and message that every kind of field shares. */
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface FieldFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldFrame({ isFocused, isInvalid, children }: FieldFrameProps): ReactNode {
  const focusColor = isFocused ? 'border-action' : 'border-field-outline';
  return (
    // The padding makes up for the thinner border, so that focus moves nothing.
    <View
      className={clsx(
        'flex-row rounded-md bg-field',
        isFocused || isInvalid ? 'border-2' : 'border p-px',
        isInvalid ? 'border-danger' : focusColor,
      )}
    >
      {children}
    </View>
  );
}

/** Hidden from screen readers, because the input carries the same text as its name. */
export function FieldLabel({ label }: { label: string }): ReactNode {
  return (
    <AppText aria-hidden variant="label" color="muted" className="pl-2.5 pt-1.5">
      {label}
    </AppText>
  );
}

/** Extends an input up over its label, so that a tap anywhere in the box focuses it. */
export const INPUT_UNDER_LABEL_CLASSES = '-mt-5.5 pb-1.5 pt-5.5';

interface FieldMessageProps {
  message: string | null | undefined;
  /** Muted, for guidance that is not an error. */
  isHint?: boolean;
  className?: string;
}

export function FieldMessage({ message, isHint, className }: FieldMessageProps): ReactNode {
  if (!message) return null;
  return (
    <AppText variant="label" color={isHint ? 'muted' : 'danger'} className={clsx('pt-0.5', className)}>
      {message}
    </AppText>
  );
}
