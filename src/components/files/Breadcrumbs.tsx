import { Fragment, useRef, type FC } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants';
import type { FolderSummary } from '../../services/api';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface BreadcrumbsProps {
  path: FolderSummary[];
  onChange(path: FolderSummary[]): void;
}

export const Breadcrumbs: FC<BreadcrumbsProps> = ({ path, onChange }) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const names = ['Storage', ...path.map((folder) => folder.name)];
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {names.map((name, depth) => (
        <Fragment key={depth}>
          {depth > 0 && <Icon name="chevron-forward" size={14} color="textSecondary" />}
          <Touchable
            label={depth === path.length ? `Current folder: ${name}` : `Go to ${name}`}
            disabled={depth === path.length}
            onPress={() => onChange(path.slice(0, depth))}
            style={styles.segment}
          >
            <AppText variant="label" color={depth === path.length ? 'text' : 'primary'} numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: SPACING.xs },
  segment: { minWidth: MIN_TOUCH_SIZE, maxWidth: 220, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
