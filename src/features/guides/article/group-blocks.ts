import type { ArticleBlock, ChecklistItem } from '@/domain/article';

export type LinkBlock = Extract<ArticleBlock, { kind: 'link' }>;

export type BlockGroup =
  | Exclude<ArticleBlock, { kind: 'link' | 'checklist' }>
  | { kind: 'links'; links: LinkBlock[] }
  | { kind: 'checklist'; title: string | null; items: ChecklistItem[] };

/** Joins consecutive links, and joins a checklist with the heading directly above it. */
export function groupBlocks(blocks: ArticleBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const block of blocks) {
    const previousGroup = groups.at(-1);
    if (block.kind === 'link') {
      if (previousGroup?.kind === 'links') previousGroup.links.push(block);
      else groups.push({ kind: 'links', links: [block] });
    } else if (block.kind === 'checklist') {
      const title = previousGroup?.kind === 'heading' ? previousGroup.text : null;
      if (title !== null) groups.pop();
      groups.push({ ...block, title });
    } else {
      groups.push(block);
    }
  }
  return groups;
}
