import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { colors, layout, spacing } from '../../theme';

/** `route.params.documentName` is 'privacy' or 'rules'. */
export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${route.params.documentName}`, { returnObjects: true });
  return (
    <Screen hasBottomInset header={<ScreenHeader title={title} />}>
      <ScrollView contentContainerStyle={styles.content}>
        {sections.map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <Text selectable color={colors.foregroundSecondary} style={styles.body}>
              {body}
            </Text>
          </Section>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.content, gap: spacing.md, paddingTop: 0 },
  body: { lineHeight: 24 },
});
