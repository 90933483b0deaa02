import { Modal, StyleSheet, TextInput, View } from 'react-native';
import { create } from 'zustand';

import { Avatar } from '../../src/components/Avatar';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { Text } from '../../src/components/Text';
import { applyOpacity, colors, fontFamily, radius, spacing, typography } from '../../src/theme';
import testLogins from '../testLogins.json';

const useChooserStore = create(() => ({ resolveIdToken: null }));

/** Stands in for Google's account chooser, with the unsigned tokens that the Auth emulator accepts. */
export const googleSignIn = {
  requestIdToken: () =>
    new Promise((resolveIdToken) => useChooserStore.setState({ resolveIdToken })),
};

export function AccountChooser() {
  const resolveIdToken = useChooserStore((state) => state.resolveIdToken);
  if (!resolveIdToken) return null;

  function chooseAccount(email) {
    useChooserStore.setState({ resolveIdToken: null });
    resolveIdToken(email ? JSON.stringify({ sub: email, email, email_verified: true }) : null);
  }

  return (
    <Modal transparent onRequestClose={() => chooseAccount(null)}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <Text variant="subtitle">選擇測試帳戶</Text>
          {testLogins.map(({ email, name, description }) => (
            <ListRow
              key={email}
              leading={<Avatar player={{ id: email, nickname: name }} />}
              title={name}
              subtitle={description}
              onPress={() => chooseAccount(email)}
            />
          ))}
          <TextInput
            aria-label="其他帳戶"
            placeholder="或輸入任何電子郵件"
            placeholderTextColor={colors.foregroundTertiary}
            inputMode="email"
            autoCapitalize="none"
            onSubmitEditing={({ nativeEvent }) => chooseAccount(nativeEvent.text.trim())}
            style={styles.input}
          />
          <Button variant="secondary" label="取消" onPress={() => chooseAccount(null)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: applyOpacity(colors.background, 0.8),
  },
  card: { gap: spacing.sm, padding: spacing.lg },
  input: {
    ...typography.input,
    fontFamily,
    color: colors.foreground,
    padding: spacing.md,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.control,
  },
});
