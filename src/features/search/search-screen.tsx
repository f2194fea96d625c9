import type { TFunction } from 'i18next';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { searchDataset, type SearchResults } from '@/dataset/search/search-dataset';
import { useDependencies } from '@/hooks/use-dependencies';
import { useDistrict } from '@/hooks/use-district';
import { SearchTermsContext } from '@/ui/highlighted-text';
import { Notice } from '@/ui/notice';
import { ListScreen } from '@/ui/screen/list-screen';
import { ScreenTitle } from '@/ui/screen-title';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { buildResultItems, countResults, type GroupId, type ResultItem } from './result-items';
import { ResultRow } from './result-row';
import { SearchSuggestions } from './search-suggestions';

const NO_GROUP_IDS: GroupId[] = [];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { dataset } = useDependencies();
  const district = useDistrict();
  const [text, setText] = useState('');
  const [expandedGroupIds, setExpandedGroupIds] = useState(NO_GROUP_IDS);
  const query = text.trim();

  const results = useMemo(
    () => (district && query !== '' ? searchDataset(dataset, district, query) : null),
    [dataset, district, query],
  );
  const items = useMemo(
    () => buildResultItems(results?.groups ?? [], expandedGroupIds),
    [results, expandedGroupIds],
  );
  const notice = results && getNotice(t, results);
  const resultCount = results?.groups.reduce((sum, group) => sum + countResults(group), 0) ?? 0;
  useAnnouncement(
    results && [t('common.resultCount', { count: resultCount }), notice?.message].filter(Boolean).join('. '),
  );

  const renderItem = useCallback((item: ResultItem) => {
    const expandGroup = (groupId: GroupId): void => {
      Keyboard.dismiss();
      setExpandedGroupIds((groupIds) => [...groupIds, groupId]);
    };
    return <ResultRow item={item} onExpandGroup={expandGroup} />;
  }, []);

  function changeText(nextText: string): void {
    setText(nextText);
    setExpandedGroupIds(NO_GROUP_IDS);
  }

  const listHeader = (
    <>
      <ScreenTitle title={t('search.title')} />
      <SearchField autoFocus label={t('search.placeholder')} value={text} onChangeText={changeText} />
      {!results && <Text color="textMuted">{t('search.intro')}</Text>}
      {notice && <Notice tone="primary" icon={MagnifyingGlassIcon} {...notice} />}
    </>
  );

  return (
    <SearchTermsContext value={results?.terms ?? []}>
      <ListScreen
        topBar={{ title: query === '' ? t('search.title') : query }}
        items={items}
        renderItem={renderItem}
        listHeader={listHeader}
        listFooter={resultCount === 0 && <SearchSuggestions onSelectQuery={changeText} />}
      />
    </SearchTermsContext>
  );
}

/** A notice also reports an empty result, because the keyboard would cover the text of an EmptyState. */
function getNotice(t: TFunction, results: SearchResults): { title?: string; message: string } | null {
  const { groups, hasFullMatch, suggestedQuery: query } = results;
  if (groups.length === 0) return { title: t('search.noMatch.title'), message: t('search.noMatch.message') };
  if (query !== null) {
    return {
      title: t('search.suggestion.title', { query }),
      message: t('search.suggestion.message', { query }),
    };
  }
  return hasFullMatch ? null : { message: t('search.partialMatch') };
}
