import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';

const DOCUMENT_NAMES = ['privacy', 'rules'];

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {DOCUMENT_NAMES.map((documentName) => {
        const title = t(`legal.${documentName}.title`);
        return (
          <Touchable
            key={documentName}
            role="link"
            label={title}
            onPress={() => navigation.navigate('Legal', { documentName })}
            style={styles.link}
          >
            <Caption color={colors.foregroundSecondary} style={styles.label}>
              {title}
            </Caption>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});
