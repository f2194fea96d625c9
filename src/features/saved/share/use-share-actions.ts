import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useExternalActions } from '@/hooks/use-external-actions';

import type { ResolvedItem } from '../resolved-item';
import { renderHtml } from './render-html';
import { renderText } from './render-text';
import { buildDocument, type SharedDocument } from './shared-document';

type ShareActions = {
  shareItems: (items: ResolvedItem[]) => Promise<void>;
  /** Rejects if printing fails, but not if the user cancels it. */
  printItems: (items: ResolvedItem[]) => Promise<void>;
};

export function useShareActions({
  isPersonalDataIncluded,
}: {
  isPersonalDataIncluded: boolean;
}): ShareActions {
  const { t, i18n } = useTranslation();
  const { dataset, device } = useDependencies();
  const { shareText } = useExternalActions();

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
