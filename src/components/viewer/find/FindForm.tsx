import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MatchList } from './MatchList';
import { SPACE } from '../../../constants/theme';
import { useFindResult } from '../../../hooks/fileText/useFindResult';
import type { FindResult, TextIndex } from '../../../services/fileTextService';
import type { Loadable } from '../../../types/loadable';
import { EmptyState } from '../../EmptyState';
import { PendingText } from '../../PendingText';
import { ScreenBody } from '../../ScreenBody';
import { SearchField } from '../../SearchField';

interface FindFormProps {
  textIndex: Loadable<TextIndex>;
  initialQuery: string;
  onSelect: (result: FindResult, matchIndex: number) => void;
}

/** The field takes input while the text is still loading. */
export function FindForm({ textIndex, initialQuery, onSelect }: FindFormProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const result = useFindResult(textIndex.data, query);

  function selectMatch(matchIndex: number): void {
    Keyboard.dismiss();
    if (result) onSelect(result, matchIndex);
  }

  if (textIndex.data?.pages.every(({ text }) => text === '')) {
    return (
      <ScreenBody isScrollable>
        <EmptyState
          icon="image-outline"
          title={t('fileText.find.noTextTitle')}
          message={t('fileText.find.noTextMessage')}
        />
      </ScreenBody>
    );
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('fileText.find.field')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {textIndex.data && result ? (
        <MatchList
          result={result}
          unreadPageNumbers={textIndex.data.unreadPageNumbers}
          onSelect={selectMatch}
        />
      ) : (
        <PendingText source={textIndex} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
});
