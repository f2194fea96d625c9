import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isFollowUpDue } from '@/domain/follow-up';
import { isResidentialHelpType } from '@/domain/help-type';
import type { ApplicationStatus, SavedItem } from '@/domain/saved-item';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { Tone } from '@/ui/colors';
import { Icon } from '@/ui/icon';
import { Tag, TagList } from '@/ui/tag';
import { createThemedStyles } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { formatApplication, formatFollowUp } from '../format-saved-item';

const STATUS_TONES: Record<ApplicationStatus, Tone> = {
  to_call: 'carer',
  applied: 'health',
  waiting_list: 'residential',
  accepted: 'primary',
  declined: 'neutral',
};

export function TrackingTags({ item, onPress }: { item: SavedItem; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { application, followUpDate } = item;

  const tags: { label: string; tone: Tone }[] = [];
  if (application) {
    tags.push({ label: formatApplication(t, application), tone: STATUS_TONES[application.status] });
  }
  if (followUpDate) {
    const tone = isFollowUpDue(followUpDate, now) ? 'warning' : 'neutral';
    tags.push({ label: formatFollowUp(t, followUpDate, now), tone });
  }
  if (tags.length === 0 && item.provider.types.some(isResidentialHelpType)) {
    tags.push({ label: t('saved.tracking.title'), tone: 'neutral' });
  }
  if (tags.length === 0) return null;

  return (
    <Touchable label={tags.map((tag) => tag.label).join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.tags}>
        <TagList>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </TagList>
      </View>
      <Icon glyph={CaretRightIcon} size={SIZE.smallIcon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    // The touch target includes the card's bottom padding.
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tags: { flex: 1 },
}));
