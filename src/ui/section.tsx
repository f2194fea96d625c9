import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from './heading';
import { Text } from './text';
import { SPACING } from './tokens';

type SectionHeaderProps = {
  title: string;
  /** `label` is the small muted form, for groups of rows. */
  variant?: 'heading' | 'label';
  trailing?: ReactNode;
};

export function SectionHeader({ title, variant = 'heading', trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {variant === 'heading' ? (
          <Heading>{title}</Heading>
        ) : (
          <Text
            role="heading"
            aria-level={2}
            variant="secondaryStrong"
            color="textMuted"
            style={styles.label}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  title: { flexShrink: 1 },
  label: { paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.md },
});
