import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { Heading } from '@/ui/heading';
import { IconBadge } from '@/ui/icon-badge';
import { Screen } from '@/ui/screen/screen';
import { ScreenTitle } from '@/ui/screen-title';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

const SECTIONS = [
  { name: 'collection', icon: ShieldCheckIcon },
  { name: 'storage', icon: DeviceMobileIcon },
  { name: 'sharing', icon: ShareNetworkIcon },
  { name: 'otherApps', icon: ArrowSquareOutIcon },
  { name: 'cloud', icon: CloudSlashIcon },
  { name: 'deletion', icon: TrashIcon },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();

  return (
    <Screen topBar={{ title: t('settings.privacy.title') }}>
      <ScreenTitle title={t('settings.privacy.title')} subtitle={t('settings.privacy.summary')} />
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name} hasPadding style={styles.section}>
          <View style={styles.header}>
            {!isNarrow && <IconBadge icon={icon} tone="primary" />}
            <View style={styles.title}>
              <Heading>{t(`settings.privacy.sections.${name}.title`)}</Heading>
            </View>
          </View>
          <Text>{t(`settings.privacy.sections.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
