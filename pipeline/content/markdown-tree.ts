import MarkdownIt from 'markdown-it';

// HTML and tables are parsed so that the compiler rejects them instead of printing their source.
const markdownParser = new MarkdownIt({ html: true });

type MarkdownToken = ReturnType<typeof markdownParser.parse>[number];

export type MarkdownNode = {
  /** The markdown-it token type without its `_open` suffix. */
  type: string;
  token: MarkdownToken;
  lineNumber: number;
  children: MarkdownNode[];
};

function nestTokens(tokens: MarkdownToken[], parentLineNumber: number): MarkdownNode[] {
  const rootNodes: MarkdownNode[] = [];
  const openNodes: MarkdownNode[] = [];
  let lineNumber = parentLineNumber;

  for (const token of tokens) {
    const siblings = openNodes.at(-1)?.children ?? rootNodes;
    if (token.map) lineNumber = token.map[0] + 1;

    if (token.nesting === -1) {
      openNodes.pop();
    } else if (token.type === 'inline') {
      siblings.push(...nestTokens(token.children ?? [], lineNumber));
    } else if (token.type !== 'text' || token.content !== '') {
      const node = { type: token.type.replace(/_open$/, ''), token, lineNumber, children: [] };
      siblings.push(node);
      if (token.nesting === 1) openNodes.push(node);
      if (token.type === 'softbreak') lineNumber += 1;
    }
  }
  return rootNodes;
}

export function parseMarkdown(source: string): MarkdownNode[] {
  return nestTokens(markdownParser.parse(source, {}), 1);
}
