import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SPACE } from '../../constants/theme';

/** Stands in for the picture, and says what to do about it. */
export function StageNotice(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.frame}>
        <Card isList>
          <EmptyState {...props} />
        </Card>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  frame: { width: '100%', maxWidth: 440 },
});
