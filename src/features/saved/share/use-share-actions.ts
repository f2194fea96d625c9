import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useExternalActions, type CopyFallback } from '@/hooks/use-external-actions';

import type { ResolvedItem } from '../resolved-item';
import { renderHtml } from './render-html';
import { renderText } from './render-text';
import { buildDocument, type SharedDocument } from './shared-document';

type ShareActions = {
  /** Resolves to false where it fell back to copying. */
  shareItems: (items: ResolvedItem[]) => Promise<boolean>;
  /** Rejects if printing fails, but not if the user cancels it. */
  printItems: (items: ResolvedItem[]) => Promise<void>;
};

type ShareOptions = { isPersonalDataIncluded: boolean; onFallback?: (fallback: CopyFallback) => void };

export function useShareActions({ isPersonalDataIncluded, onFallback }: ShareOptions): ShareActions {
  const { t, i18n } = useTranslation();
  const { dataset, device } = useDependencies();
  const { shareText } = useExternalActions(onFallback);

  function createDocument(items: ResolvedItem[]): SharedDocument {
    const now = device.getCurrentTime();
    return buildDocument(t, items, { isPersonalDataIncluded, isSample: dataset.isSample, now });
  }

  return {
    shareItems: (items) => shareText(renderText(createDocument(items))),
    printItems(items) {
      const pageOptions = { title: t('saved.share.documentTitle'), language: i18n.language };
      return device.printHtml(renderHtml(createDocument(items), pageOptions));
    },
  };
}
