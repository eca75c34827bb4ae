import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/text/Text';
import { useMessages } from '@/providers/messages';
import { useSlice } from '@/providers/services';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

import { Overlay } from './Overlay';

/** Draws the question that is being asked: centred, with stacked buttons. */
export function DialogHost(): ReactNode {
  const styles = useStyles();
  const question = useSlice(useMessages().openQuestion, (open) => open);
  if (!question) return null;

  const { title, message, actions, cancel = 'Cancel', answer } = question;
  return (
    <Overlay label={title} place="center" onClose={() => answer(null)}>
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <Text role="heading" aria-level={2} variant="title" centred>
            {title}
          </Text>
          {message ? (
            <Text color="muted" centred>
              {message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                label={action.label}
                kind={action.kind}
                onPress={() => answer(action)}
              />
            ))}
            <Button label={cancel} kind="plain" onPress={() => answer(null)} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    width: '88%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 32px ${colors.shadow}`,
  },
  content: { gap: SPACE.sm, padding: 20, paddingTop: SPACE.lg },
  actions: { gap: SPACE.sm, marginTop: SPACE.md },
}));
