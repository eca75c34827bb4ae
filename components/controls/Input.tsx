import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, useColors, useScheme } from '@/providers/theme';
import { SIZE } from '@/theme/space';
import { FONTS } from '@/theme/type';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare text input in the app's type and colours. Whatever holds it draws the box and the focus. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={useScheme()}
      autoComplete="off"
      {...props}
      style={[useStyles().input, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONTS.regular,
    // Mobile browsers zoom in on anything smaller.
    fontSize: 16,
    color: colors.text,
  },
}));
