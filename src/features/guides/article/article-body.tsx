import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArticleBlock } from '@/domain/article';
import { Heading } from '@/ui/heading';
import { SPACING } from '@/ui/tokens';

import { Checklist } from './checklist';
import { groupBlocks, type BlockGroup } from './group-blocks';
import { LinkGroup } from './link-group';
import { Callout, Paragraph, TextList } from './text-blocks';

type ArticleBodyProps = { blocks: ArticleBlock[]; onOpenExternal: () => void };

export function ArticleBody({ blocks, onOpenExternal }: ArticleBodyProps): ReactNode {
  return groupBlocks(blocks).map((group, index) => (
    <Fragment key={index}>{renderGroup(group, onOpenExternal)}</Fragment>
  ));
}

function renderGroup(group: BlockGroup, onOpenExternal: () => void): ReactNode {
  switch (group.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Heading>{group.text}</Heading>
        </View>
      );
    case 'para':
      return <Paragraph spans={group.spans} />;
    case 'list':
      return <TextList isOrdered={group.isOrdered} items={group.items} />;
    case 'callout':
      return <Callout tone={group.tone} spans={group.spans} />;
    case 'checklist':
      return <Checklist title={group.title} items={group.items} />;
    case 'links':
      return <LinkGroup links={group.links} onOpenExternal={onOpenExternal} />;
  }
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
});
