import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Provider } from '@/domain/provider';
import { useExternalActions } from '@/hooks/use-external-actions';
import { Card } from '@/ui/card';
import { Icon, type IconGlyph } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function QuickActions({ provider: { email, web, addressText } }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { sendEmail, openWeb, openMap } = useExternalActions();

  return (
    <View style={styles.actions}>
      {email && (
        <QuickAction
          icon={EnvelopeSimpleIcon}
          label={t('provider.fields.email')}
          onPress={() => sendEmail(email)}
        />
      )}
      {web && <QuickAction icon={GlobeIcon} label={t('provider.fields.web')} onPress={() => openWeb(web)} />}
      <QuickAction
        icon={MapTrifoldIcon}
        label={t('provider.fields.map')}
        onPress={() => openMap(addressText)}
      />
    </View>
  );
}

function QuickAction({
  icon,
  label,
  onPress,
}: {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable label={label} onPress={onPress} style={styles.action}>
        <Icon glyph={icon} color="primary" weight="duotone" />
        <Text variant="secondaryStrong" color="primary">
          {label}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, minWidth: 88 },
  action: { alignItems: 'center', gap: 2, padding: SPACING.md },
});
